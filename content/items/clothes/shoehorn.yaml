name:
  it: Calzascarpe
  en: Shoehorn
synonyms:
  it: [calzante]
  en: [shoe horn]
keywords:
  it: [tendiscarpe, forma per scarpe]
  en: [shoe tree, shoe stretcher]
frequency: 1
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
