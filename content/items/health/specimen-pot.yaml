name:
  it: Contenitore per urine
  en: Specimen pot
synonyms:
  it: [contenitore per analisi, provetta]
  en: [urine sample cup, test tube]
keywords:
  it: [contenitore per feci]
  en: [stool sample pot]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Svuota il contenuto nel WC.
        en: Empty the contents into the toilet.
      - close-in-bag
    basis:
      principle: plastic-object
warnings: [not-packaging]
