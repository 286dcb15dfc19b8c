name:
  it: Cotone e iuta TEX (60–61)
  en: TEX cotton and jute (60–61)
synonyms:
  it: [imballaggio tessile]
  en: [textile packaging]
frequency: 1
cases:
  - when:
      it: Sacco o involucro
      en: A sack or a wrap
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
  - when:
      it: Borsa in buono stato
      en: A bag in good condition
    qualifiers: [intact]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
