name:
  it: Schiuma da barba
  en: Shaving foam
synonyms:
  it: [gel da barba]
  en: [shaving cream, shaving gel]
frequency: 2
cases:
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [check-no-gas-left]
    basis:
      source: ama-packaging
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
parts: [plastic-cap]
warnings: [never-pierce]
