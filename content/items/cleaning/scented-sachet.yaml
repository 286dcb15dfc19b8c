name:
  it: Profumatore per cassetti
  en: Scented sachet
synonyms:
  it: [sacchetto profumato, profumabiancheria]
  en: [drawer sachet, wardrobe freshener]
keywords:
  it: [assorbiodori per frigo, mangiaodori]
  en: [fridge deodoriser, odor absorber]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Buttalo intero, senza aprirlo.
        en: Throw it away whole, unopened.
    basis:
      principle: no-separate-collection
