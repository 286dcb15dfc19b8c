name:
  it: Contagocce
  en: Dropper
synonyms:
  it: [pipetta]
  en: [pipette, eyedropper]
keywords:
  it: [misurino dello sciroppo, cucchiaino dosatore, siringa dosatrice senza ago]
  en: [medicine spoon, dosing cup, oral syringe]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Controlla che non resti farmaco.
        en: Check that no medicine is left in it.
    basis:
      principle: no-separate-collection
warnings: [not-glass]
