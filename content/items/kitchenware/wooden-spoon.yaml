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
  - when:
      it: Uno o due, piccoli
      en: One or two small ones
    qualifiers: [small]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Grandi o numerosi
      en: Large, or several
    qualifiers: [large]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
