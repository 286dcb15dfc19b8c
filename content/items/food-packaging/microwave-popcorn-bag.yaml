name:
  it: Busta dei pop corn da microonde
  en: Microwave popcorn bag
synonyms:
  it: [sacchetto dei popcorn]
  en: [popcorn bag]
keywords:
  it: [sacchetto del pollo arrosto]
  en: [rotisserie chicken bag]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: unrecyclable-paper
warnings: [not-paper]
