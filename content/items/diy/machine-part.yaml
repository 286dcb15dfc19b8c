name:
  it: Pezzo meccanico
  en: Machine part
synonyms:
  it: [cuscinetto a sfera, ingranaggio]
  en: [ball bearing, cog]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-other-materials]
    basis:
      principle: wood-metal-object
  - when:
      it: Di gomma o plastica
      en: Rubber or plastic
    qualifiers: [rubber, plastic]
    keywords:
      it: [cinghia di trasmissione]
      en: [drive belt]
    streamId: residual
    steps: [remove-other-materials]
    basis:
      principle: no-separate-collection
