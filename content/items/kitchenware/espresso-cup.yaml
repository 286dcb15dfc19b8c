name:
  it: Tazzina
  en: Espresso cup
synonyms:
  it: [tazzina da caffè]
  en: [demitasse]
frequency: 2
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      source: coreve
warnings: [not-glass]
