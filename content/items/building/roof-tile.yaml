name:
  it: Tegola
  en: Roof tile
synonyms:
  it: [coppo]
  en: [roof slate]
keywords:
  it: [embrice, ardesia, comignolo in cotto]
  en: [slate, chimney pot]
frequency: 1
cases:
  - streamId: rubble
    steps: [sturdy-sacks]
    basis:
      principle: rubble
warnings:
  - it: "Le vecchie lastre grigie in fibrocemento possono contenere amianto: non toccarle e chiedi ad AMA."
    en: "Old grey fibre-cement sheets may contain asbestos: leave them alone and ask AMA."
