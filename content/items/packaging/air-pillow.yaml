name:
  it: Cuscinetti d'aria da imballaggio
  en: Air pillows
synonyms:
  it: [sacchetti d'aria]
  en: [air cushion packaging]
keywords:
  it: [airbag da imballo]
  en: [inflatable packaging]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: Bucali per sgonfiarli.
        en: Pop them to let the air out.
    basis:
      principle: plastic-packaging
