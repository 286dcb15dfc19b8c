name:
  it: Lattina
  en: Drink can
synonyms:
  it: [lattina di alluminio, lattina per bibite]
  en: [can, aluminium can]
keywords:
  it: [lattina di birra, lattina di Coca-Cola, Red Bull]
  en: [soda can, pop can, beer can, aluminum can, beverage can]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
warnings: [not-glass]
