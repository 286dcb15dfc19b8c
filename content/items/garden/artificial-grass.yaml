name:
  it: Prato sintetico
  en: Artificial grass
synonyms:
  it: [erba sintetica, erba finta]
  en: [artificial turf]
keywords:
  it: [siepe finta]
  en: [AstroTurf, fake hedge]
frequency: 1
cases:
  - streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
warnings:
  - it: I piccoli ritagli vanno nell'indifferenziato.
    en: Small offcuts are residual waste.
