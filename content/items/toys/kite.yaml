name:
  it: Aquilone
  en: Kite
synonyms:
  it: [girandola]
  en: [pinwheel]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Avvolgi il filo e sfila le stecche.
        en: Wind up the line and pull out the spars.
    basis:
      principle: no-separate-collection
