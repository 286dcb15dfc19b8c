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
  - when:
      it: Pochi pezzi
      en: A few pieces
    qualifiers: [small]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      source: coreve
  - when:
      it: In grande quantità
      en: A large amount
    streamId: bulky
    steps: [box-crockery, check-centre]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
