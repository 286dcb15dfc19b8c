name:
  it: Corde della chitarra
  en: Guitar strings
synonyms:
  it: [corde per strumenti]
  en: [instrument strings]
keywords:
  it: [plettro, ancia]
  en: [plectrum, guitar pick, clarinet reed]
frequency: 1
cases:
  - streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
