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
