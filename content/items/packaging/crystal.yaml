name:
  it: Cristallo
  en: Crystal
synonyms:
  it: [oggetti di cristallo]
  en: [lead crystal, cut glass]
keywords:
  it: [Swarovski]
  en: [Swarovski]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
