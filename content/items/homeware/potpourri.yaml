name:
  it: Pot-pourri
  en: Potpourri
synonyms:
  it: []
  en: []
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: "È trattato con profumi: non va nell'organico."
        en: "It is perfumed: keep it out of organic waste."
    basis:
      principle: no-separate-collection
