name:
  it: Bevande avanzate
  en: Leftover drinks
synonyms:
  it: [liquidi alimentari]
  en: [beverages]
keywords:
  it: [vino, birra, succo di frutta, bibite, aceto, salamoia, acqua di cottura, acqua, ghiaccio, liquore, alcolici, grappa, whisky, rum, vodka, limoncello, amaro, Coca-Cola, aranciata, chinotto]
  en: [wine, beer, juice, soft drinks, vinegar, brine, liquor, water, ice]
frequency: 2
cases:
  - streamId: organic
    steps: [pour-off-liquid, solids-only]
    basis:
      principle: kitchen-scraps
