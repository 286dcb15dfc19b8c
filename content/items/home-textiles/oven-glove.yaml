name:
  it: Presina
  en: Oven glove
synonyms:
  it: [guanto da forno]
  en: [oven mitt, pot holder]
frequency: 1
cases:
  - when:
      it: Bruciata, unta o di silicone
      en: Scorched, greasy or silicone
    qualifiers: [dirty, broken, rubber]
    streamId: residual
    steps: [not-clothes-bin]
    basis:
      principle: no-separate-collection
  - when:
      it: Di stoffa, pulita
      en: Cloth, clean
    qualifiers: [fabric, clean]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
