name:
  it: Lettino per bambini
  en: Cot
synonyms:
  it: [culla, lettino con sbarre]
  en: [crib, cradle, bassinet]
keywords:
  it: [lettino, lettino da viaggio]
  en: [travel cot, Moses basket, toddler bed]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - donate
      - it: Smonta le sponde e legale insieme.
        en: Take off the sides and tie them together.
    homePickup: true
    basis:
      source: riciclacasa-2021
