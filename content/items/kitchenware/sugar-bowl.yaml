name:
  it: Zuccheriera
  en: Sugar bowl
synonyms:
  it: [burriera, formaggiera]
  en: [butter dish, egg cup]
keywords:
  it: [salsiera, portauovo da tavola]
  en: [gravy boat]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-glass]
