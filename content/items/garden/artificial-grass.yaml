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
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: plastic-object
