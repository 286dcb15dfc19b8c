name:
  it: Spago
  en: String
synonyms:
  it: [cordicella]
  en: [twine]
keywords:
  it: [spago di iuta, sisal]
  en: [jute twine, sisal]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Avvolgilo in una matassina.
        en: Wind it into a small bundle.
    basis:
      principle: no-separate-collection
