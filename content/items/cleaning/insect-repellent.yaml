name:
  it: Repellente per zanzare
  en: Insect repellent
synonyms:
  it: [antizanzare, spray antizanzare]
  en: [mosquito repellent, bug repellent]
keywords:
  it: [Autan, insettorepellente]
  en: [DEET]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
    basis:
      principle: paint-solvents
  - when:
      it: Contenitore di plastica vuoto
      en: Empty plastic container
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [check-no-gas-left]
    basis:
      source: ama-packaging
