name:
  it: Pannello del controsoffitto
  en: Ceiling tile
synonyms:
  it: [quadrotto del soffitto]
  en: [ceiling panel]
keywords:
  it: []
  en: [acoustic tile, drop ceiling]
frequency: 1
cases:
  - when:
      it: In fibra o materiale ignoto
      en: Fibre or unknown material
    streamId: ask-ama
    steps:
      - it: "Non spezzarlo: può liberare fibre."
        en: "Do not break it: it may release fibres."
      - it: I pannelli vecchi possono contenere amianto.
        en: Old tiles may contain asbestos.
    basis:
      principle: no-known-route
  - when:
      it: Di polistirolo
      en: Polystyrene
    qualifiers: [polystyrene]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: plastic-object
