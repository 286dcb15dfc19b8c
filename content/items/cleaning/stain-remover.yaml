name:
  it: Smacchiatore
  en: Stain remover
synonyms:
  it: [smacchiante]
  en: [spot remover]
keywords:
  it: [trielina, benzina avio, additivo per bucato, Omino Bianco]
  en: [dry cleaning fluid, Vanish, OxiClean]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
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
