name:
  it: Tronco
  en: Tree trunk
synonyms:
  it: [ceppo, albero]
  en: [tree stump, logs]
keywords:
  it: [ciocchi, legna da ardere, radici]
  en: [tree, firewood, roots]
frequency: 1
cases:
  - streamId: garden
    steps:
      - it: Taglia in pezzi che riesci a sollevare.
        en: Cut it into pieces that you can lift.
      - it: Per i pezzi grossi chiedi prima ad AMA (800 867 035).
        en: For thick pieces, ask AMA first (800 867 035).
    basis:
      principle: garden-waste
