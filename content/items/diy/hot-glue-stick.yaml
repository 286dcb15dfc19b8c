name:
  it: Colla a caldo
  en: Hot glue
synonyms:
  it: [colla termofusibile]
  en: [hot melt adhesive]
frequency: 1
cases:
  - streamId: residual
    steps: [cool]
    basis:
      principle: no-separate-collection
