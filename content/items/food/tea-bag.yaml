name:
  it: Bustina di tè
  en: Tea bag
synonyms:
  it: [filtro di tè, filtro della tisana]
  en: [teabag, herbal tea bag]
keywords:
  it: [bustina di camomilla, bustina di the]
  en: []
frequency: 3
cases:
  - when:
      it: Filtro di carta
      en: Paper bag
    qualifiers: [paper, compostable]
    streamId: organic
    steps:
      - cool-and-squeeze
      - it: Togli la graffetta, se c'è.
        en: Remove the staple, if it has one.
    basis:
      source: ama-organic
  - when:
      it: Filtro di nylon
      en: Nylon mesh
    qualifiers: [plastic, artificial]
    keywords:
      it: [filtro a piramide]
      en: [pyramid tea bag]
    streamId: residual
    steps:
      - it: Aprilo e svuota le foglie nell'organico.
        en: Empty the leaves into the organic bin.
    basis:
      principle: no-separate-collection
