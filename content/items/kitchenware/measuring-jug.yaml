name:
  it: Misurino da cucina
  en: Measuring jug
synonyms:
  it: [caraffa graduata, bicchiere dosatore]
  en: [measuring cup, measuring spoons]
frequency: 1
cases:
  - streamId: residual
    steps: [empty, wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-packaging, not-glass]
