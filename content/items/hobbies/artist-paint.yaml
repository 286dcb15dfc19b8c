name:
  it: Colori a olio
  en: Artist paints
synonyms:
  it: [colori acrilici, smalti per modellismo]
  en: [oil paints, acrylic paint]
keywords:
  it: [tubetto di colore, pigmenti, colori per vetro]
  en: [paint tube, pigments, model paint, craft paint]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: paint-solvents
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: aluminium-packaging
warnings: [never-drain]
