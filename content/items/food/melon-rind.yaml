name:
  it: Buccia di cocomero o melone
  en: Melon rind
synonyms:
  it: [scorza di anguria]
  en: [watermelon rind]
keywords:
  it: [cocomero, anguria, melone, ananas]
  en: [melon, watermelon, cantaloupe, pineapple]
frequency: 2
cases:
  - streamId: organic
    steps: [cut-large-scraps, drain]
    basis:
      source: ama-organic
