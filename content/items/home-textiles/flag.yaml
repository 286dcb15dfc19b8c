name:
  it: Bandiera
  en: Flag
synonyms:
  it: [bandiera di stoffa, stendardo]
  en: [fabric banner, pennant]
frequency: 1
cases:
  - when:
      it: Di stoffa, pulita
      en: Cloth, clean
    qualifiers: [fabric, clean]
    streamId: clothes
    steps:
      - it: Togli l'asta.
        en: Take off the pole.
      - clean-dry-bag
    basis:
      principle: textiles
  - when:
      it: Di plastica o logora
      en: Plastic or worn out
    qualifiers: [plastic, broken, dirty]
    streamId: residual
    steps:
      - it: Togli l'asta.
        en: Take off the pole.
    basis:
      principle: no-separate-collection
