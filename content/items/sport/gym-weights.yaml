name:
  it: Pesi da palestra
  en: Gym weights
synonyms:
  it: [manubri, bilanciere]
  en: [dumbbells, barbell]
keywords:
  it: [kettlebell, dischi di ghisa]
  en: [kettlebell, weight plates, weights]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Sfila i dischi e portali pochi alla volta.
        en: Slide off the plates and carry a few at a time.
    basis:
      principle: wood-metal-object
