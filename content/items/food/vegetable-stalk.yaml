name:
  it: Gambi e torsoli di verdura
  en: Vegetable stalks
synonyms:
  it: [scarti di carciofo, gambi]
  en: [artichoke leaves, cabbage core]
keywords:
  it: [carciofi, broccoli, broccoletti, cavolo, cavolfiore, verza, cavoletti, cardi]
  en: [artichoke, broccoli, cabbage, cauliflower, sprouts]
frequency: 3
cases:
  - streamId: organic
    steps: [cut-large-scraps]
    basis:
      source: ama-organic
