name:
  it: Tende
  en: Curtains
synonyms:
  it: [tenda di stoffa, tendaggi, tendine]
  en: [drapes, net curtains]
keywords:
  it: [tenda, mantovana]
  en: [valance, drapery]
frequency: 1
cases:
  - when:
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps:
      - it: Togli ganci e anelli.
        en: Take off hooks and rings.
      - clean-dry-bag
    basis:
      source: weekend-march-2026
  - when:
      it: Con sporco o muffa
      en: Soiled or mouldy
    qualifiers: [dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
