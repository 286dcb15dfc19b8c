name:
  it: Videocamera
  en: Camcorder
synonyms:
  it: [telecamera]
  en: [video camera]
keywords:
  it: [cinepresa, GoPro, action cam]
  en: [GoPro, action camera]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli scheda di memoria o cassetta.
        en: Take out the memory card or tape.
      - remove-batteries
      - small-device-take-back
    basis:
      principle: electrical
parts: [batteries]
