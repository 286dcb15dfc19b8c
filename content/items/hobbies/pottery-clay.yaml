name:
  it: Creta
  en: Pottery clay
synonyms:
  it: [argilla da modellare]
  en: [modelling clay]
keywords:
  it: [argilla, calco in gesso]
  en: [clay, plaster mould]
frequency: 1
cases:
  - streamId: residual
    steps: [dry-out]
    basis:
      principle: no-separate-collection
warnings:
  - never-drain
  - it: In grandi quantità va al centro di raccolta, con i calcinacci.
    en: Large amounts go to a collection centre, with rubble.
