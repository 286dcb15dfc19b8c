name:
  it: Mestolo
  en: Ladle
synonyms:
  it: [schiumarola, ramaiolo]
  en: [slotted spoon, serving spoon]
keywords:
  it: [sgommarello, forchettone]
  en: [skimmer]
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
