name:
  it: Lavandino
  en: Sink
synonyms:
  it: [lavabo, lavello]
  en: [washbasin]
keywords:
  it: [acquaio, lavatoio]
  en: [kitchen sink, laundry tub]
frequency: 1
cases:
  - when:
      it: Di ceramica o pietra
      en: Ceramic or stone
    qualifiers: [ceramic]
    streamId: rubble
    steps:
      - it: Smonta rubinetto e sifone.
        en: Take off the tap and trap.
    basis:
      principle: rubble
  - when:
      it: D'acciaio o resina
      en: Steel or resin
    qualifiers: [metal, plastic]
    keywords:
      it: [lavello inox]
      en: [stainless steel sink]
    streamId: bulky
    steps:
      - it: Smonta rubinetto e sifone.
        en: Take off the tap and trap.
    homePickup: true
    basis:
      principle: bulky-object
