name:
  it: Organico
  en: Organic
colourHex: '#7A4B26'
destination:
  it: Contenitore marrone
  en: Brown bin
finalStep:
  it: Butta nell'organico, in un sacchetto compostabile.
  en: Put it in the organic bin, in a compostable bag.
accepts:
  - it: Avanzi e scarti di cucina, sgocciolati
    en: Leftovers and kitchen scraps, drained
  - it: Fondi di caffè, filtri di tè, fiori e foglie
    en: Coffee grounds, tea bags, flowers and leaves
  - it: Tovaglioli e carta sporchi di cibo
    en: Napkins and paper soiled by food
  - it: Prodotti certificati compostabili (EN 13432)
    en: Certified compostable products (EN 13432)
rejects:
  - it: Sacchetti di plastica
    en: Plastic bags
  - it: Olio da cucina
    en: Cooking oil
  - it: Pannolini, lettiere minerali e mozziconi
    en: Nappies, mineral cat litter and cigarette ends
sources:
  - august-notice-2025
  - ama-door-to-door
  - ama-organic
  - cic-2017
  - biorepack
