name:
  it: Set da fonduta
  en: Fondue set
synonyms:
  it: [pentolino per bourguignonne]
  en: [fondue pot]
keywords:
  it: []
  en: [chafing dish]
frequency: 1
cases:
  - when:
      it: Di metallo, senza combustibile
      en: Metal, with no fuel
    qualifiers: [metal]
    streamId: bulky
    steps:
      - it: Togli il fornelletto con il combustibile.
        en: Take out the burner and its fuel.
      - it: Il combustibile avanzato è un rifiuto pericoloso.
        en: Leftover fuel is hazardous waste.
    basis:
      principle: wood-metal-object
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [wipe-off-grease]
    basis:
      principle: electrical
