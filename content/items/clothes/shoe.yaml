name:
  it: Scarpe
  en: Shoes
synonyms:
  it: [calzature]
  en: [footwear]
keywords:
  it: [scarpe vecchie, scarpe di pelle, mocassini, scarpe col tacco, ballerine, décolleté]
  en: [leather shoes, loafers, high heels, dress shoes]
frequency: 2
cases:
  - streamId: clothes
    steps: [tie-pair]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
