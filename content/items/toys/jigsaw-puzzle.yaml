name:
  it: Puzzle
  en: Jigsaw puzzle
synonyms:
  it: [tessere del puzzle]
  en: [puzzle, jigsaw]
frequency: 1
cases:
  - when:
      it: Di carta o cartone
      en: Paper or card
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Togli le tessere dal sacchetto.
        en: Take the pieces out of their bag.
    basis:
      principle: clean-paper
  - when:
      it: Plastificato, di gomma o legno
      en: Laminated, foam or wooden
    qualifiers: [coated, plastic, rubber, wood]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: no-separate-collection
