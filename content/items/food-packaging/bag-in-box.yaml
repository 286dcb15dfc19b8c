name:
  it: Bag in box
  en: Bag-in-box
synonyms:
  it: [scatola del vino con rubinetto]
  en: [wine box]
keywords:
  it: []
  en: [boxed wine]
frequency: 1
cases:
  - streamId: paper
    steps:
      - it: Estrai la sacca e appiattisci la scatola.
        en: Pull out the bag and flatten the box.
    basis:
      principle: mixed-packaging
parts:
  - name:
      it: Sacca con rubinetto
      en: Bag and tap
    streamId: plastic-metal
    basis:
      principle: plastic-packaging
