name:
  it: Busta imbottita
  en: Padded envelope
synonyms:
  it: [busta con pluriball]
  en: [bubble mailer, Jiffy bag]
keywords:
  it: []
  en: [bubble envelope]
frequency: 2
cases:
  - when:
      it: Di carta, senza le bolle
      en: Paper, bubbles removed
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Stacca il pluriball dalla carta.
        en: Pull the bubble wrap off the paper.
      - it: Il pluriball va con plastica e metalli.
        en: The bubble wrap goes with plastic and metal.
    basis:
      principle: mixed-packaging
  - when:
      it: Tutta di plastica
      en: All plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Strati non separabili
      en: Layers do not separate
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
