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
    steps: [remove-stones-plastic]
    basis:
      principle: garden-waste
