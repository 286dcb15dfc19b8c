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
  - when:
      it: Pochi pezzi
      en: A few pieces
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Lascia seccare del tutto.
        en: Let it dry out completely.
    basis:
      principle: no-separate-collection
  - when:
      it: Molti o grandi
      en: Many or large
    qualifiers: [large]
    streamId: rubble
    steps: [sturdy-sacks]
    basis:
      principle: rubble
warnings: [never-drain]
