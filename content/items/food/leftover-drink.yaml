name:
  it: Bevande avanzate
  en: Leftover drinks
synonyms:
  it: [liquidi alimentari]
  en: [beverages]
keywords:
  it: [vino, birra, succo di frutta, bibite, aceto, salamoia]
  en: [wine, beer, juice, soft drinks, vinegar, brine]
frequency: 2
cases:
  - streamId: organic
    steps: [pour-off-liquid, solids-only]
    basis:
      principle: kitchen-scraps
