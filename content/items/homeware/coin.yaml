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
  - when:
      it: Una o poche
      en: One or a few
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Prima chiedi a un collezionista.
        en: Ask a collector first.
    basis:
      principle: no-separate-collection
  - when:
      it: Molte
      en: Many
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Prima chiedi a un collezionista.
        en: Ask a collector first.
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
