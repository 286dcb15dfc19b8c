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
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [check-no-gas-left, hazard-symbol-doubt]
    basis:
      principle: steel-packaging
warnings: [never-pierce]
