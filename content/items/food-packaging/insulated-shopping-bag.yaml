name:
  it: Busta termica
  en: Insulated grocery bag
synonyms:
  it: [sacchetto termico per surgelati]
  en: [thermal carrier bag]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - empty
      - it: Vale per le buste leggere del supermercato, non per le borse imbottite.
        en: This applies to light supermarket bags, not to padded cool bags.
    basis:
      principle: plastic-packaging
