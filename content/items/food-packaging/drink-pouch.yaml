name:
  it: Busta con beccuccio
  en: Drink pouch
synonyms:
  it: [doypack, busta della frutta da bere]
  en: [juice pouch, stand-up pouch]
keywords:
  it: [sacca del vino, cheerpack]
  en: [Capri Sun, food pouch, wine bladder]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty, read-pack-label]
    basis:
      principle: plastic-packaging
