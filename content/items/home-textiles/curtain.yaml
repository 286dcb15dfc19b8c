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
  - streamId: clothes
    steps:
      - it: Togli ganci e anelli.
        en: Take off hooks and rings.
      - clean-dry-bag
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
