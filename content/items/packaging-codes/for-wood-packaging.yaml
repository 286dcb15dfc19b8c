name:
  it: Legno FOR (50)
  en: FOR wood (50)
synonyms:
  it: [legno da imballaggio]
  en: [packaging timber]
frequency: 1
cases:
  - when:
      it: Cassetta o pezzo grande
      en: A crate or a large piece
    qualifiers: [large]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
  - when:
      it: Piccolo
      en: Small
    qualifiers: [small]
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
