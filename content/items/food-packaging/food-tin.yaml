name:
  it: Barattolo di latta
  en: Food tin
synonyms:
  it: [scatolame di metallo, scatoletta, latta]
  en: [tin can, food can]
keywords:
  it: [scatolame, barattolo dei pelati, lattina dei fagioli, scatoletta di carne, banda stagnata, barattolo di metallo, Simmenthal]
  en: [tin, steel can, soup can, tomato tin, baked bean tin, metal can]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty, push-lid-inside]
    basis:
      source: ama-packaging
warnings: [not-glass]
