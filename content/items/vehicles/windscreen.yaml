name:
  it: Parabrezza
  en: Windscreen
synonyms:
  it: [vetro dell'auto, lunotto]
  en: [windshield, auto glass]
keywords:
  it: [finestrino]
  en: [car window]
frequency: 1
cases:
  - streamId: ask-ama
    steps: [tape-glass, ask-garage]
    basis:
      principle: no-known-route
warnings: [not-glass]
