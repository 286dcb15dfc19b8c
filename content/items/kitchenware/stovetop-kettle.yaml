name:
  it: Bollitore da fornello
  en: Stovetop kettle
synonyms:
  it: [bricco di metallo]
  en: [whistling kettle]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
