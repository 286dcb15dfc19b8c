name:
  it: Nastro da imballaggio
  en: Packing tape
synonyms:
  it: [nastro adesivo da pacchi, scotch da pacchi]
  en: [parcel tape, shipping tape]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Staccalo dal cartone.
        en: Peel it off the cardboard.
    basis:
      source: christmas-tips-2012
warnings: [not-paper]
