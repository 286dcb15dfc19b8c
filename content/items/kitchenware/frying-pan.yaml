name:
  it: Padella
  en: Frying pan
synonyms:
  it: [padella antiaderente, padellino]
  en: [skillet, non-stick pan]
keywords:
  it: [wok, Teflon, crepiera, padella per caldarroste]
  en: [pan, wok, Teflon, frypan]
frequency: 2
cases:
  - streamId: bulky
    steps: [wipe-off-grease, donate]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
