name:
  it: Minestra
  en: Soup
synonyms:
  it: [zuppa, brodo]
  en: [broth, stew]
keywords:
  it: [minestrone, vellutata, dado da brodo]
  en: [stock, stock cube, casserole leftovers]
frequency: 2
cases:
  - streamId: organic
    steps: [pour-off-liquid, solids-only]
    basis:
      principle: kitchen-scraps
