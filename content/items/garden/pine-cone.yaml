name:
  it: Pigne
  en: Pine cones
synonyms:
  it: [ghiande, corteccia]
  en: [acorns, bark]
keywords:
  it: [pacciamatura, cippato]
  en: [pinecone, mulch, wood chips, conkers]
frequency: 1
cases:
  - streamId: garden
    steps:
      - it: Togli sassi, plastica e legacci.
        en: Pick out stones, plastic and ties.
    basis:
      principle: garden-waste
