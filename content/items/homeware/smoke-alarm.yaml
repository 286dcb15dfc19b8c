name:
  it: Rilevatore di fumo
  en: Smoke alarm
synonyms:
  it: [allarme antincendio, sensore di fumo]
  en: [smoke detector, fire alarm]
frequency: 1
cases:
  - when:
      it: Senza simbolo di radioattività
      en: With no radioactivity symbol
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: Con simbolo di radioattività
      en: With a radioactivity symbol
    keywords:
      it: [rilevatore a ionizzazione, americio]
      en: [ionisation smoke alarm, americium]
    streamId: ask-ama
    steps:
      - it: Non aprirlo e non romperlo.
        en: Do not open or break it.
    basis:
      principle: no-known-route
parts: [batteries]
