name:
  it: Piatto di vetro
  en: Glass plate
synonyms:
  it: [piatto in vetro opale]
  en: [glass dish]
keywords:
  it: [Arcopal, piatto del microonde]
  en: [Corelle, microwave turntable plate]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
