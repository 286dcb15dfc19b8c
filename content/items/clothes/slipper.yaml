name:
  it: Pantofole
  en: Slippers
synonyms:
  it: [ciabatte di stoffa, babbucce]
  en: [house shoes]
keywords:
  it: [ciavatte, pianelle]
  en: []
frequency: 2
cases:
  - streamId: clothes
    steps: [tie-pair]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
