name:
  it: Capsula della bottiglia di vino
  en: Wine bottle foil
synonyms:
  it: [copritappo, lamina dello spumante]
  en: [wine capsule]
keywords:
  it: []
  en: [neck foil]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [detach-from-pack, plastic-or-aluminium]
    basis:
      principle: aluminium-packaging
