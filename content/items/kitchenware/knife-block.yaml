name:
  it: Ceppo portacoltelli
  en: Knife block
synonyms:
  it: [portacoltelli]
  en: [knife holder]
frequency: 1
cases:
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: bulky
    steps:
      - it: Togli tutti i coltelli.
        en: Take out all the knives.
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps:
      - it: Togli tutti i coltelli.
        en: Take out all the knives.
    basis:
      principle: plastic-object
