name:
  it: Carta da disegno
  en: Drawing paper
synonyms:
  it: [cartoncino colorato, cartoncino Bristol]
  en: [construction paper, card stock]
keywords:
  it: [disegni, carta colorata, Fabriano, origami]
  en: [drawings, coloured paper, Bristol board, cardstock, origami]
frequency: 2
cases:
  - when:
      it: Pulita o disegnata
      en: Clean or drawn on
    qualifiers: [clean]
    streamId: paper
    steps: [remove-tape]
    basis:
      principle: clean-paper
  - when:
      it: Con colla, glitter o pittura
      en: With glue, glitter or paint
    qualifiers: [dirty]
    keywords:
      it: [carta dipinta]
      en: [painted paper]
    streamId: residual
    steps: [not-paper]
    basis:
      principle: unrecyclable-paper
