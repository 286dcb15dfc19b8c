name:
  it: Pirofila di ceramica
  en: Ceramic oven dish
synonyms:
  it: [terrina]
  en: [casserole dish, ramekin]
keywords:
  it: [cocottina]
  en: []
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
