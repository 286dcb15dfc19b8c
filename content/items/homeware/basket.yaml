name:
  it: Cesto di vimini
  en: Wicker basket
synonyms:
  it: [cesta, cesto]
  en: [basket]
keywords:
  it: [paniere, canestro di vimini, portariviste]
  en: [picnic hamper, magazine rack]
frequency: 1
cases:
  - when:
      it: In vimini o legno
      en: Wicker or wood
    qualifiers: [wood, large]
    streamId: bulky
    steps:
      - it: Togli fodere e nastri.
        en: Take off linings and ribbons.
    basis:
      principle: wood-metal-object
  - when:
      it: Piccolo o sintetico
      en: Small or synthetic
    qualifiers: [small, plastic, artificial]
    streamId: residual
    steps:
      - it: Togli fodere e nastri.
        en: Take off linings and ribbons.
    basis:
      principle: no-separate-collection
