name:
  it: Gioco da tavolo
  en: Board game
synonyms:
  it: [gioco in scatola, gioco di società]
  en: [tabletop game]
keywords:
  it: [Monopoli, Risiko, tombola]
  en: [Monopoly, Scrabble, game]
frequency: 1
cases:
  - when:
      it: Scatola e tabellone di cartone
      en: Card box and board
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Togli pedine, dadi e parti plastificate.
        en: Take out counters, dice and laminated parts.
      - donate
    basis:
      principle: clean-paper
  - when:
      it: Pedine, dadi e gettoni
      en: Counters, dice and tokens
    qualifiers: [plastic]
    keywords:
      it: [pedine, dadi da gioco, scacchi, domino, fiches]
      en: [dice, chess pieces, dominoes, poker chips]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: no-separate-collection
  - when:
      it: Di legno
      en: Wooden
    qualifiers: [wood]
    keywords:
      it: [scacchiera]
      en: [chessboard]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
