name:
  it: Caraffa di cristallo
  en: Crystal decanter
synonyms:
  it: [decanter]
  en: [decanter]
keywords:
  it: [bottiglia di cristallo]
  en: [crystal carafe]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      source: coreve
warnings: [not-glass]
