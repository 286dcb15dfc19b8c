name:
  it: Carta carbone
  en: Carbon paper
synonyms:
  it: [carta copiativa, carta chimica]
  en: [carbonless paper]
keywords:
  it: [carta autocopiante]
  en: [carbon copy, transfer paper]
frequency: 1
cases:
  - streamId: residual
    steps: [not-paper]
    basis:
      principle: no-separate-collection
