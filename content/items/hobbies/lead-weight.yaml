name:
  it: Piombini da pesca
  en: Fishing weights
synonyms:
  it: [piombi, zavorra da sub]
  en: [lead sinkers, diving weights]
keywords:
  it: [pallini di piombo]
  en: [lead shot, wheel weights]
frequency: 1
cases:
  - streamId: bulky
    steps: [bag-small-pieces, check-centre]
    basis:
      principle: wood-metal-object
warnings:
  - it: "Il piombo è tossico: lavati le mani."
    en: "Lead is toxic: wash your hands."
