name:
  it: Carta triturata
  en: Shredded paper
synonyms:
  it: [striscioline di carta]
  en: [paper shreddings]
keywords:
  it: [ritagli di carta, documenti distrutti]
  en: [paper offcuts]
frequency: 2
cases:
  - streamId: paper
    steps:
      - it: Raccoglila in un sacchetto di carta.
        en: Gather it in a paper bag.
    basis:
      principle: clean-paper
