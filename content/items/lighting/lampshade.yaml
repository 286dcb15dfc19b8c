name:
  it: Paralume
  en: Lampshade
synonyms:
  it: [coprilampada]
  en: [lamp shade]
frequency: 1
cases:
  - when:
      it: In stoffa, carta o plastica
      en: Fabric, paper or plastic
    qualifiers: [fabric, paper, plastic]
    streamId: residual
    steps:
      - it: Staccalo dal portalampada.
        en: Take it off the lamp holder.
    basis:
      principle: no-separate-collection
  - when:
      it: In vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, ceramic, crystal]
    keywords:
      it: [boccia del lampadario]
      en: [light globe]
    streamId: residual
    steps: [wrap-sharp, not-glass]
    basis:
      principle: other-glass-ceramics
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
