name:
  it: Impasto
  en: Dough
synonyms:
  it: [lievito, pasta madre]
  en: [yeast, sourdough starter]
keywords:
  it: [pastella, pasta sfoglia, lievito di birra]
  en: [batter, raw pastry, baking powder]
frequency: 2
cases:
  - streamId: organic
    steps: [scrape-from-container]
    basis:
      principle: kitchen-scraps
