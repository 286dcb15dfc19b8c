name:
  it: Antipulci
  en: Flea treatment
synonyms:
  it: [antiparassitario per cani e gatti]
  en: [tick treatment]
keywords:
  it: [pipetta antipulci, antizecche, Frontline, Advantix]
  en: [spot-on, flea powder, Frontline]
frequency: 2
cases:
  - when:
      it: Prodotto o collare usato
      en: Product or used collar
    qualifiers: [full]
    keywords:
      it: [collare antipulci, Seresto, collare antipulci esaurito]
      en: [flea collar, finished flea collar]
    streamId: hazardous
    steps:
      - keep-closed
      - it: Anche il collare usato trattiene insetticida.
        en: Even a used collar still holds insecticide.
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [never-drain]
