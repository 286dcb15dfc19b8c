name:
  it: Lacca per capelli
  en: Hairspray
synonyms:
  it: [lacca, lacca spray]
  en: [hair lacquer, hair spray]
keywords:
  it: [spuma per capelli, schiuma per capelli, shampoo secco]
  en: [hair mousse, dry shampoo]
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
warnings: [never-pierce]
