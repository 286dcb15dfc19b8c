name:
  it: Bicchiere di cristallo
  en: Crystal glass
synonyms:
  it: [calice di cristallo]
  en: [crystal goblet]
keywords:
  it: [coppa di cristallo]
  en: []
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      source: coreve
warnings: [not-glass]
