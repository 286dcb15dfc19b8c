name:
  it: Tappi per le orecchie
  en: Earplugs
synonyms:
  it: [tappi auricolari, tappi antirumore]
  en: [ear plugs]
keywords:
  it: [coni per le orecchie]
  en: [ear candles]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
