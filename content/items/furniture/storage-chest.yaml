name:
  it: Baule
  en: Storage chest
synonyms:
  it: [cassapanca]
  en: [trunk, blanket box]
keywords:
  it: [baule da esterno]
  en: [toy chest, deck box]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty, tape-doors]
    homePickup: true
    basis:
      source: centres-accept-2022
