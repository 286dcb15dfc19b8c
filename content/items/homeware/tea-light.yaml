name:
  it: Lumino
  en: Tea light
synonyms:
  it: [tealight, lumino votivo]
  en: [tealight, votive candle]
frequency: 2
cases:
  - when:
      it: Con cera rimasta
      en: With wax left
    qualifiers: [full]
    streamId: residual
    steps: [cool]
    basis:
      principle: no-separate-collection
  - when:
      it: Coppetta di alluminio vuota
      en: Empty aluminium cup
    qualifiers: [empty, metal]
    streamId: plastic-metal
    steps:
      - it: Togli cera e stoppino.
        en: Remove the wax and the wick.
    basis:
      principle: aluminium-packaging
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
