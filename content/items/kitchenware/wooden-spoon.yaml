name:
  it: Cucchiaio di legno
  en: Wooden spoon
synonyms:
  it: [mestolo di legno]
  en: [wooden spatula]
keywords:
  it: [cucchiarella, spargimiele]
  en: [honey dipper]
frequency: 2
cases:
  - streamId: residual
    steps: [remove-food, many-pieces-to-centre]
    basis:
      principle: no-separate-collection
