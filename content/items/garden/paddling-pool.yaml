name:
  it: Piscina gonfiabile
  en: Paddling pool
synonyms:
  it: [piscinetta, piscina]
  en: [kiddie pool, inflatable pool]
frequency: 1
cases:
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [drain-water, deflate]
    basis:
      principle: plastic-object
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    keywords:
      it: [piscina fuori terra, telo della piscina]
      en: [above-ground pool, pool liner, pool cover]
    streamId: bulky
    steps: [drain-water, take-apart]
    basis:
      principle: bulky-object
warnings: [not-packaging]
