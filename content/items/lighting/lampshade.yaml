name:
  it: Paralume
  en: Lampshade
synonyms:
  it: [coprilampada]
  en: [lamp shade]
frequency: 1
cases:
  - when:
      it: Piccolo, non di metallo
      en: Small, not metal
    qualifiers: [fabric, paper, plastic, glass, ceramic, crystal, small]
    keywords:
      it: [boccia del lampadario]
      en: [light globe]
    streamId: residual
    steps:
      - it: Staccalo dal portalampada.
        en: Take it off the lamp holder.
      - wrap-if-shattered
    basis:
      principle: no-separate-collection
  - when:
      it: Grande o in metallo
      en: Large or metal
    qualifiers: [large, metal]
    streamId: bulky
    steps:
      - it: Staccalo dal portalampada.
        en: Take it off the lamp holder.
    basis:
      principle: bulky-object
warnings: [not-glass]
