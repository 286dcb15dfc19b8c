name:
  it: Rullo levapelucchi
  en: Lint roller
synonyms:
  it: [spazzola adesiva, rullo adesivo]
  en: [sticky roller, lint roller sheets]
frequency: 2
cases:
  - streamId: residual
    steps: [not-paper]
    basis:
      principle: no-separate-collection
