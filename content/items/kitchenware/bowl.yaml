name:
  it: Ciotola
  en: Bowl
synonyms:
  it: [scodella, insalatiera]
  en: [mixing bowl, salad bowl]
keywords:
  it: [zuppiera, fruttiera, coppetta da macedonia]
  en: [tureen, fruit bowl, cereal bowl]
frequency: 1
cases:
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, crystal, ceramic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
warnings: [not-glass]
