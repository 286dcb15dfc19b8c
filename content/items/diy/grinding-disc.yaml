name:
  it: Disco abrasivo
  en: Grinding disc
synonyms:
  it: [disco da taglio, mola]
  en: [cutting disc, grinding wheel]
keywords:
  it: []
  en: [sharpening stone]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
