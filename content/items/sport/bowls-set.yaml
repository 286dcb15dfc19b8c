name:
  it: Bocce
  en: Boules
synonyms:
  it: [palla da bowling]
  en: [bowling ball]
keywords:
  it: [palle da biliardo]
  en: [bocce, billiard balls]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: "Usa una borsa robusta: pesano."
        en: "Use a strong bag: they are heavy."
    basis:
      principle: bulky-object
