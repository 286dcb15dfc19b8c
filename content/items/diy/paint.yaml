name:
  it: Vernice
  en: Paint
synonyms:
  it: [pittura, idropittura, tinta per pareti]
  en: [emulsion, wall paint, gloss paint]
keywords:
  it: [smalto sintetico, smalto ad acqua, antiruggine, cementite, fissativo, pittura lavabile, vernice secca, antivegetativa]
  en: [latex paint, oil-based paint, enamel, paint primer, undercoat, alkyd paint, rust paint, dried paint]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, carry-upright]
    basis:
      source: centres-accept-2022
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: steel-packaging
warnings: [never-drain]
