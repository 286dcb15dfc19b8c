name:
  it: Materiale per lavoretti
  en: Craft supplies
synonyms:
  it: [perline, brillantini]
  en: [beads, glitter]
keywords:
  it: [paillettes, gomma crepla, glitter, porporina, Pyssla, strass]
  en: [sequins, craft foam, pipe cleaners, googly eyes]
frequency: 2
cases:
  - streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: no-separate-collection
warnings: [never-drain]
