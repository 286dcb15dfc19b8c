name:
  it: Manico della pentola
  en: Pan handle
synonyms:
  it: [pomello del coperchio]
  en: [lid knob]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Svitalo dalla parte in metallo.
        en: Unscrew it from the metal part.
    basis:
      principle: no-separate-collection
