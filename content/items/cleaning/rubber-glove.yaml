name:
  it: Guanti di gomma
  en: Rubber gloves
synonyms:
  it: [guanti per i piatti, guanti per le pulizie]
  en: [washing-up gloves, dish gloves, cleaning gloves]
keywords:
  it: []
  en: [Marigolds]
frequency: 2
cases:
  - streamId: residual
    steps: [drain]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
