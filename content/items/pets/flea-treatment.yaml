name:
  it: Antipulci
  en: Flea treatment
synonyms:
  it: [collare antipulci, antiparassitario per cani e gatti]
  en: [flea collar, tick treatment]
keywords:
  it: [pipetta antipulci, antizecche, Frontline, Seresto, Advantix]
  en: [spot-on, flea powder, Frontline]
frequency: 2
cases:
  - when:
      it: Con prodotto rimasto
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps:
      - keep-closed
      - it: Anche il collare usato trattiene insetticida.
        en: Even a used collar still holds insecticide.
    basis:
      principle: paint-solvents
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-empty-dry, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [never-drain]
