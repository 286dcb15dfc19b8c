name:
  it: Detergente per forno
  en: Oven cleaner
synonyms:
  it: [pulisciforno]
  en: [grill cleaner]
keywords:
  it: [Fornet]
  en: [Easy-Off]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, corrosive-product]
    basis:
      principle: paint-solvents
  - when:
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: perseidi-blog
  - when:
      it: Bomboletta non vuota
      en: Aerosol that is not empty
    keywords:
      it: [spray per forno]
      en: [oven spray]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [check-no-gas-left]
    basis:
      source: ama-packaging
