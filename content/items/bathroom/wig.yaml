name:
  it: Parrucca
  en: Wig
synonyms:
  it: [parrucchino, toupet]
  en: [hairpiece, toupee]
keywords:
  it: [extension per capelli, capelli finti]
  en: [hair extensions]
frequency: 1
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
