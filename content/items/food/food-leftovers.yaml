name:
  it: Avanzi di cibo
  en: Food leftovers
synonyms:
  it: [scarti di cucina, resti di cibo]
  en: [food scraps, food waste]
keywords:
  it: [cibo, avanzi, umido, rifiuti organici, alimenti, scarti alimentari, cibi cotti, avanzi dei pasti, omogeneizzato, pappa, organico]
  en: [food, leftovers, kitchen scraps, table scraps, plate scrapings, organic waste]
frequency: 3
cases:
  - streamId: organic
    steps: [drain]
    basis:
      source: ama-organic
