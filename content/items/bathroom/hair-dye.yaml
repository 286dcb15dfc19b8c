name:
  it: Tinta per capelli
  en: Hair dye
synonyms:
  it: [tintura per capelli]
  en: [hair colour, hair color]
keywords:
  it: [decolorante, liquido per permanente, ossigeno per tinta]
  en: [hair bleach, perm solution, hair relaxer]
frequency: 2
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
    keywords:
      it: [tubetto della tinta vuoto]
      en: [empty hair dye tube]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
parts: [box-and-leaflet]
warnings: [never-drain]
