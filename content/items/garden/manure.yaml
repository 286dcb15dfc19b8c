name:
  it: Letame
  en: Manure
synonyms:
  it: [stallatico, pollina]
  en: [dung]
frequency: 1
cases:
  - when:
      it: Piccola quantità
      en: A small amount
    qualifiers: [small]
    streamId: residual
    steps: [tie-bag-odour]
    basis:
      principle: no-separate-collection
  - when:
      it: Grande quantità
      en: A large amount
    qualifiers: [large]
    streamId: ask-ama
    steps: [sturdy-sacks]
    basis:
      principle: no-known-route
