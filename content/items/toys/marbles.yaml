name:
  it: Biglie
  en: Marbles
synonyms:
  it: [palline di vetro]
  en: [glass marbles]
frequency: 1
cases:
  - streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
