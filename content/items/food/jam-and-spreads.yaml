name:
  it: Marmellata e creme spalmabili
  en: Jam and spreads
synonyms:
  it: [marmellata, confettura, miele]
  en: [jam, marmalade, honey]
keywords:
  it: [Nutella, burro di arachidi]
  en: [peanut butter, jelly, chocolate spread]
frequency: 2
cases:
  - streamId: organic
    steps: [scrape-from-container]
    basis:
      principle: kitchen-scraps
