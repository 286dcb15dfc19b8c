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
  - when:
      it: Pochi pezzi
      en: A few pieces
    qualifiers: [small]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
  - when:
      it: In grande quantità
      en: A large amount
    qualifiers: [large]
    streamId: bulky
    steps: [box-crockery, check-centre]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
