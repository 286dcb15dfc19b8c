name:
  it: Cassetta della posta
  en: Letterbox
synonyms:
  it: [buca delle lettere]
  en: [mailbox]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Stacca la targhetta con il nome.
        en: Take off the name plate.
    basis:
      principle: bulky-object
