name:
  it: Tazza
  en: Mug
synonyms:
  it: [tazza da colazione, tazza da tè]
  en: [teacup, coffee mug]
keywords:
  it: [mug, tazzone]
  en: [cup, ceramic mug]
frequency: 2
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
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    keywords:
      it: [tazza smaltata]
      en: [enamel mug]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
warnings: [not-glass]
