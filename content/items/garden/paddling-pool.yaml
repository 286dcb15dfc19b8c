name:
  it: Piscina gonfiabile
  en: Paddling pool
synonyms:
  it: [piscinetta, piscina]
  en: [kiddie pool, inflatable pool]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [deflate, drain-water]
    basis:
      principle: plastic-object
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    keywords:
      it: [piscina fuori terra, telo della piscina]
      en: [above-ground pool, pool liner, pool cover]
    streamId: bulky
    steps: [drain-water, take-apart]
    basis:
      principle: bulky-object
warnings: [not-packaging]
