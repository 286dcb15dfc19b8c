name:
  it: Chiave
  en: Key
synonyms:
  it: [chiavi di casa, mazzo di chiavi]
  en: [house key, door key]
frequency: 1
cases:
  - when:
      it: Una o poche
      en: One or a few
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Togli le targhette con l'indirizzo.
        en: Remove any tag that shows your address.
    basis:
      principle: no-separate-collection
  - when:
      it: Molte
      en: Many
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Togli le targhette con l'indirizzo.
        en: Remove any tag that shows your address.
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
