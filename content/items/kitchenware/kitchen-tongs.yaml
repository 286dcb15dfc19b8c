name:
  it: Pinza da cucina
  en: Kitchen tongs
synonyms:
  it: [pinza per spaghetti, posate da insalata]
  en: [tongs, salad servers]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [wipe-off-grease]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica o silicone
      en: Plastic or silicone
    qualifiers: [plastic, rubber]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
warnings: [not-packaging]
