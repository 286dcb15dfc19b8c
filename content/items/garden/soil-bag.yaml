name:
  it: Sacco del terriccio
  en: Soil bag
synonyms:
  it: [sacco del pellet]
  en: [mulch bag, wood pellet bag]
keywords:
  it: [sacco della corteccia]
  en: [potting mix bag]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
