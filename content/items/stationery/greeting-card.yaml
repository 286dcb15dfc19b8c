name:
  it: Biglietto d'auguri
  en: Greeting card
synonyms:
  it: [cartolina, invito]
  en: [birthday card, postcard]
keywords:
  it: [partecipazione, biglietto di Natale, santino]
  en: [Christmas card, invitation]
frequency: 2
cases:
  - when:
      it: Di carta
      en: Paper
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Togli nastri e decorazioni.
        en: Take off ribbons and decorations.
    basis:
      principle: clean-paper
  - when:
      it: Plastificato o con glitter
      en: Laminated or with glitter
    qualifiers: [coated]
    keywords:
      it: [biglietto con glitter]
      en: [glitter card]
    streamId: residual
    steps: [not-paper]
    basis:
      principle: no-separate-collection
  - when:
      it: Musicale o luminoso
      en: Musical or light-up
    qualifiers: [electric]
    keywords:
      it: [biglietto musicale]
      en: [musical card]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
