name:
  it: Shaker da cocktail
  en: Cocktail shaker
synonyms:
  it: [shaker]
  en: [drink shaker]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    keywords:
      it: [shaker per proteine]
      en: [protein shaker]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
warnings: [not-packaging]
