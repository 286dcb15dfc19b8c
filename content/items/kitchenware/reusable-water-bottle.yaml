name:
  it: Borraccia
  en: Reusable water bottle
synonyms:
  it: [bottiglia riutilizzabile]
  en: [canteen]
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
      it: Di plastica o vetro
      en: Plastic or glass
    qualifiers: [plastic, glass]
    keywords:
      it: []
      en: [sports bottle]
    streamId: residual
    steps: [empty, wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-packaging, not-glass]
