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
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
