name:
  it: Bomboletta della panna
  en: Whipped cream can
synonyms:
  it: [panna spray]
  en: [squirty cream can]
keywords:
  it: [olio spray da cucina, staccante spray]
  en: [cooking spray]
frequency: 2
cases:
  - when:
      it: Del tutto vuota
      en: Fully empty
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - it: Controlla che non esca più nulla.
        en: Check that nothing more comes out.
    basis:
      source: ama-packaging
  - when:
      it: Con prodotto o gas
      en: With product or gas left
    qualifiers: [full]
    streamId: hazardous
    steps:
      - it: Rimetti il cappuccio.
        en: Put the cap back on.
    basis:
      principle: pressurised-gas
warnings: [never-pierce]
