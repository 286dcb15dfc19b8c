name:
  it: Tazzina
  en: Espresso cup
synonyms:
  it: [tazzina da caffè]
  en: [demitasse]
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
    streamId: rubble
    steps: [box-crockery]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
