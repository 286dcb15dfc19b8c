name:
  it: Carbonella
  en: Charcoal
synonyms:
  it: [carbone per barbecue]
  en: [barbecue briquettes]
keywords:
  it: [carbone, bricchetti]
  en: [coal, briquettes]
frequency: 1
cases:
  - streamId: residual
    steps: [cool, bag-against-dust]
    basis:
      principle: no-separate-collection
warnings:
  - it: La brace resta accesa a lungo e può incendiare il cassonetto.
    en: Embers stay alight for a long time and can set a bin on fire.
