name:
  it: Pelle del salame
  en: Sausage casing
synonyms:
  it: [budello]
  en: [salami skin]
keywords:
  it: [buccia del salame]
  en: [sausage skin]
frequency: 2
cases:
  - when:
      it: Budello naturale
      en: Natural casing
    qualifiers: [natural]
    streamId: organic
    steps:
      - it: Togli spago, rete e piombini.
        en: Remove string, netting and metal clips.
    basis:
      principle: kitchen-scraps
  - when:
      it: Budello sintetico
      en: Synthetic casing
    qualifiers: [artificial]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
