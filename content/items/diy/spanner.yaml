name:
  it: Chiave inglese
  en: Spanner
synonyms:
  it: [chiave fissa, chiave a cricchetto]
  en: [wrench, socket set]
keywords:
  it: [giratubi, chiave a bussola]
  en: [ratchet, pipe wrench]
frequency: 1
cases:
  - when:
      it: Di dimensioni normali
      en: Full-size
    qualifiers: [large]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: Tascabile
      en: Pocket-size
    qualifiers: [small]
    keywords:
      it: [brugola, chiave a brugola]
      en: [Allen key, hex key]
    streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
