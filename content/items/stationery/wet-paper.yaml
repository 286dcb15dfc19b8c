name:
  it: Carta bagnata
  en: Wet paper
synonyms:
  it: [carta umida, carta ammuffita]
  en: [damp paper, mouldy paper]
keywords:
  it: [giornale bagnato]
  en: [wet newspaper]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Finché è bagnata non va con la carta.
        en: While wet, it does not go with paper.
      - it: "Se è solo acqua, falla asciugare: da asciutta si ricicla."
        en: "If it is only water, let it dry: once dry it can be recycled."
    basis:
      principle: no-separate-collection
warnings:
  - it: Tovaglioli e carta da cucina vanno nell'organico.
    en: Paper napkins and kitchen paper go in organic waste.
