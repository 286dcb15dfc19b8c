name:
  it: Portagioie
  en: Jewellery box
synonyms:
  it: [portagioielli]
  en: [jewelry box, trinket box]
frequency: 1
cases:
  - when:
      it: Piccolo o rivestito
      en: Small or lined
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Controlla che sia vuoto.
        en: Check that it is empty.
    basis:
      principle: no-separate-collection
  - when:
      it: Grande, in legno o metallo
      en: Large, wood or metal
    qualifiers: [large, wood, metal]
    streamId: bulky
    steps:
      - it: Controlla che sia vuoto.
        en: Check that it is empty.
    basis:
      principle: wood-metal-object
