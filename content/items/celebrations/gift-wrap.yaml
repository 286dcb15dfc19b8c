name:
  it: Carta da regalo
  en: Wrapping paper
synonyms:
  it: [carta natalizia]
  en: [gift wrap]
keywords:
  it: [incarto dei regali]
  en: [Christmas paper]
frequency: 2
cases:
  - when:
      it: Di sola carta
      en: Plain paper
    streamId: paper
    steps: [remove-tape, flatten]
    basis:
      principle: clean-paper
  - when:
      it: Plastificata o metallizzata
      en: Laminated or metallic
    qualifiers: [coated, metal]
    keywords:
      it: [carta con glitter]
      en: [foil gift wrap, glitter paper]
    streamId: residual
    steps:
      - it: Se non si strappa, non è solo carta.
        en: If it will not tear, it is not plain paper.
    basis:
      source: christmas-tips-2012
