name:
  it: Striscia LED
  en: LED strip
synonyms:
  it: [nastro LED]
  en: [LED tape, rope light]
keywords:
  it: [strip LED, barra LED, pannello LED]
  en: [light strip, LED panel]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Arrotolala con il suo alimentatore.
        en: Roll it up with its power supply.
      - small-device-take-back
    basis:
      principle: electrical
