name:
  it: Tappo a corona
  en: Crown cap
synonyms:
  it: [tappo della birra]
  en: [beer bottle cap]
keywords:
  it: []
  en: [beer cap, metal bottle cap]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      source: ama-packaging
warnings: [not-glass]
