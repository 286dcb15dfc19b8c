name:
  it: Legno
  en: Wood
synonyms:
  it: [legname, oggetti di legno]
  en: [scrap wood, wooden objects]
keywords:
  it: [legno verniciato, bambù, vimini]
  en: [painted wood, bamboo, wicker]
frequency: 2
cases:
  - streamId: bulky
    steps: [remove-other-materials, hammer-down-nails]
    homePickup: true
    basis:
      principle: wood-metal-object
warnings: [offcut-is-residual]
