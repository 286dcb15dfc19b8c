name:
  it: Tavola da surf
  en: Surfboard
synonyms:
  it: [SUP, windsurf]
  en: [paddleboard, bodyboard]
keywords:
  it: [remi, pagaia, kitesurf]
  en: [oars, paddle, windsurfer]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Togli pinne, vela e accessori.
        en: Take off fins, sail and fittings.
      - check-centre
    basis:
      principle: bulky-object
