name:
  it: Tintura per tessuti
  en: Fabric dye
synonyms:
  it: [colorante per tessuti]
  en: [clothes dye, dye]
keywords:
  it: [Coloreria]
  en: [Dylon]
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
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
parts: [card-box]
warnings: [never-drain]
