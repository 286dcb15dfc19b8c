name:
  it: Candela d'accensione
  en: Spark plug
synonyms:
  it: [candela del motore, candeletta]
  en: [glow plug]
keywords:
  it: [candele dell'auto, candela del motorino]
  en: []
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging, ask-garage]
    basis:
      principle: no-separate-collection
