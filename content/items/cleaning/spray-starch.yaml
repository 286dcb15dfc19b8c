name:
  it: Appretto
  en: Spray starch
synonyms:
  it: [amido per stirare]
  en: [ironing spray, laundry starch]
frequency: 1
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
