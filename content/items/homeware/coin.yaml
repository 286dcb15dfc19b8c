name:
  it: Moneta fuori corso
  en: Old coin
synonyms:
  it: [moneta]
  en: [coin]
keywords:
  it: [gettone, vecchie lire]
  en: [token]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Prima chiedi a un collezionista.
        en: Ask a collector first.
      - many-pieces-to-centre
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
