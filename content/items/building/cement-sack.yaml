name:
  it: Sacco del cemento
  en: Cement bag
synonyms:
  it: [sacco della malta]
  en: [mortar bag]
keywords:
  it: [sacco per calcinacci]
  en: [rubble sack]
frequency: 1
cases:
  - when:
      it: Vuoto
      en: Empty
    qualifiers: [empty]
    streamId: residual
    steps:
      - it: Ripiegalo piano, senza fare polvere.
        en: Fold it gently to keep the dust in.
    basis:
      principle: unrecyclable-paper
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: rubble
    steps: [bag-against-dust]
    basis:
      principle: rubble
warnings: [not-paper]
