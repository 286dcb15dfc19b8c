name:
  it: Pasta da modellare
  en: Modelling dough
synonyms:
  it: [plastilina, pongo]
  en: [playdough, plasticine]
keywords:
  it: [Didò, Das, Fimo, slime, sabbia cinetica, pasta di sale]
  en: [Play-Doh, slime, kinetic sand, polymer clay, silly putty]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Appallottola e chiudi in un sacchetto.
        en: Ball it up and bag it.
    basis:
      principle: no-separate-collection
warnings: [never-drain]
