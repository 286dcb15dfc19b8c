name:
  it: Vernice spray
  en: Spray paint
synonyms:
  it: [bomboletta di vernice]
  en: [aerosol paint]
keywords:
  it: [spray per graffiti, zinco spray]
  en: [spray paint can, graffiti spray]
frequency: 1
cases:
  - when:
      it: Con prodotto rimasto
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-empty-dry, hazard-symbol-doubt]
    basis:
      principle: steel-packaging
warnings: [never-pierce]
