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
      it: Di vetro, ceramica o plastica
      en: Glass, ceramic or plastic
    qualifiers: [glass, crystal, ceramic, plastic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: no-separate-collection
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
