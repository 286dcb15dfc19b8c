name:
  it: Ferri da maglia
  en: Knitting needles
synonyms:
  it: [ferri da calza]
  en: [knitting pins]
keywords:
  it: [uncinetto]
  en: [crochet hook]
frequency: 1
cases:
  - streamId: residual
    steps:
      - donate
      - it: Lega insieme e avvolgi le punte.
        en: Tie them together and wrap the points.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
