name:
  it: Cassetta della posta
  en: Letterbox
synonyms:
  it: [buca delle lettere]
  en: [mailbox]
frequency: 1
cases:
  - when:
      it: Di legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    streamId: bulky
    steps:
      - it: Stacca la targhetta con il nome.
        en: Take off the name plate.
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: bulky
    steps:
      - it: Stacca la targhetta con il nome.
        en: Take off the name plate.
    basis:
      principle: hard-plastic-object
