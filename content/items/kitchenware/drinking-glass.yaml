name:
  it: Bicchiere di vetro
  en: Drinking glass
synonyms:
  it: [bicchiere, calice]
  en: [tumbler, wine glass]
keywords:
  it: [bicchiere rotto, boccale, flûte, bicchierino da liquore, Duralex]
  en: [glassware, pint glass, shot glass, champagne flute, stemware]
frequency: 2
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      source: coreve
warnings: [not-glass]
