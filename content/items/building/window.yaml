name:
  it: Finestra
  en: Window
synonyms:
  it: [infisso, serramento]
  en: [window frame]
keywords:
  it: [portafinestra, telaio della finestra, lucernario, vetrata]
  en: [skylight, storm window, patio door, double glazing]
frequency: 1
cases:
  - streamId: bulky
    steps: [tape-glass]
    homePickup: true
    basis:
      principle: bulky-object
warnings: [not-glass]
