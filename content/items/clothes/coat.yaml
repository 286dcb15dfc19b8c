name:
  it: Cappotto
  en: Coat
synonyms:
  it: [soprabito, giaccone]
  en: [overcoat, winter coat]
keywords:
  it: [impermeabile, trench, mantella, parka, loden]
  en: [raincoat, parka, cape, poncho]
frequency: 2
cases:
  - streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
