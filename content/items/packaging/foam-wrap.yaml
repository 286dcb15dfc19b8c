name:
  it: Foglio di espanso da imballaggio
  en: Foam wrap
synonyms:
  it: [polietilene espanso, schiuma da imballaggio]
  en: [packing foam]
keywords:
  it: [profili di espanso]
  en: [foam corner protector]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [remove-tape]
    basis:
      principle: plastic-packaging
