name:
  it: Concime
  en: Fertiliser
synonyms:
  it: [fertilizzante]
  en: [fertilizer, plant food]
keywords:
  it: [concime chimico, concime liquido, solfato di ferro, rinverdente]
  en: [lawn feed, Miracle-Gro, bone meal]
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
