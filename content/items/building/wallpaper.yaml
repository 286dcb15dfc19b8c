name:
  it: Carta da parati
  en: Wallpaper
synonyms:
  it: [parati]
  en: [wall covering]
keywords:
  it: [adesivi murali, fotomurale, carta adesiva per mobili]
  en: [wall decal, lining paper]
frequency: 1
cases:
  - streamId: residual
    steps: [roll-and-tie, ask-about-quantity]
    basis:
      principle: unrecyclable-paper
warnings: [not-paper]
