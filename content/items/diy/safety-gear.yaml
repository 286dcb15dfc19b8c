name:
  it: Guanti da lavoro
  en: Work gloves
synonyms:
  it: [guanti da giardinaggio]
  en: [gardening gloves]
keywords:
  it: [guanti antitaglio]
  en: [rigger gloves]
frequency: 1
cases:
  - when:
      it: Consumati o impolverati
      en: Worn or dusty
    qualifiers: [broken]
    streamId: residual
    steps: [shake-off-soil]
    basis:
      principle: no-separate-collection
  - when:
      it: Intrisi di solventi o pesticidi
      en: Soaked in solvent or pesticide
    streamId: hazardous
    steps: [close-in-bag]
    basis:
      principle: household-chemicals
