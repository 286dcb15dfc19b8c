name:
  it: Lucchetto
  en: Padlock
synonyms:
  it: [lucchetto a combinazione]
  en: [combination lock]
frequency: 1
cases:
  - when:
      it: Tascabile
      en: Pocket-size
    qualifiers: [small]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
  - when:
      it: Grosso o con catena
      en: Large or with a chain
    qualifiers: [large]
    keywords:
      it: [antifurto della bici]
      en: [bike lock]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
