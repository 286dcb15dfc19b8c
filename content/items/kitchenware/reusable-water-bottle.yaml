name:
  it: Borraccia
  en: Reusable water bottle
synonyms:
  it: [bottiglia riutilizzabile]
  en: [sports bottle, canteen]
keywords:
  it: [fiaschetta]
  en: [hip flask]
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
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [not-packaging]
