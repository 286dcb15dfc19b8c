name:
  it: Griglia del forno
  en: Oven rack
synonyms:
  it: [gratella, graticola]
  en: [cooling rack, oven shelf]
keywords:
  it: [griglia dei fornelli, spargifiamma]
  en: [pan support, heat diffuser]
frequency: 1
cases:
  - streamId: bulky
    steps: [wipe-off-grease]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
