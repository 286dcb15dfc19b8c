name:
  it: Gabbia
  en: Pet cage
synonyms:
  it: [gabbia per uccelli, voliera]
  en: [birdcage]
keywords:
  it: [gabbia del criceto, conigliera, casetta per uccelli]
  en: [cage, hamster cage, aviary, birdhouse]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Togli lettiera, mangime e accessori.
        en: Take out bedding, food and fittings.
    homePickup: true
    basis:
      principle: wood-metal-object
