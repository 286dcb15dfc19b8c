name:
  it: Legno
  en: Wood
synonyms:
  it: [legname, oggetti di legno]
  en: [scrap wood, wooden objects]
keywords:
  it: [legno verniciato, bambù, vimini]
  en: [painted wood, bamboo, wicker]
frequency: 2
cases:
  - when:
      it: Oggetto o asse
      en: Object or board
    qualifiers: [large]
    streamId: bulky
    steps:
      - remove-other-materials
      - it: Ribatti i chiodi che sporgono.
        en: Hammer down any protruding nails.
    homePickup: true
    basis:
      principle: wood-metal-object
  - when:
      it: Pezzetto tascabile
      en: Pocket-size piece
    qualifiers: [small]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
