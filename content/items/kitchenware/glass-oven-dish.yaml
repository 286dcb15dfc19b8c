name:
  it: Pirofila in pirex
  en: Pyrex dish
synonyms:
  it: [pirofila, pirex, teglia di vetro]
  en: [Pyrex, glass baking dish]
keywords:
  it: [pyrex, vetro da forno, vetro borosilicato, pentola di vetro, teglia in pyrex]
  en: [ovenproof glass, heat-resistant glass, borosilicate]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      source: coreve
warnings: [not-glass]
