name:
  it: Zaino
  en: Backpack
synonyms:
  it: [zainetto, zaino della scuola]
  en: [rucksack, school bag]
keywords:
  it: [cartella di scuola, zaino da montagna]
  en: [knapsack, satchel]
frequency: 1
cases:
  - streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
