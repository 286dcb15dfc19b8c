name:
  it: Bomboletta spray
  en: Aerosol can
synonyms:
  it: [bomboletta, spray]
  en: [spray can, aerosol]
keywords:
  it: [contenitore a pressione]
  en: []
frequency: 2
cases:
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    keywords:
      it: [bomboletta vuota, aerosol vuoto]
      en: [empty aerosol can]
    streamId: plastic-metal
    steps: [check-no-gas-left]
    basis:
      source: ama-packaging
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    keywords:
      it: [bomboletta piena, spray al peperoncino]
      en: [full aerosol can, pressurized can, pepper spray]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
parts: [plastic-cap]
warnings: [never-pierce, hazard-symbol-doubt]
