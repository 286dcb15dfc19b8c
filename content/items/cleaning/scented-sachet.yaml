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
    steps: [no-need-to-dismantle]
    basis:
      principle: no-separate-collection
