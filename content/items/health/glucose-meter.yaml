name:
  it: Glucometro
  en: Glucose meter
synonyms:
  it: [misuratore di glicemia]
  en: [glucometer, blood sugar monitor]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli striscia e pile.
        en: Remove the strip and batteries.
      - small-device-take-back
    basis:
      principle: electrical
