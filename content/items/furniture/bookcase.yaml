name:
  it: Libreria
  en: Bookcase
synonyms:
  it: [scaffale, scaffale per libri]
  en: [bookshelf, shelving unit]
keywords:
  it: [Billy, Kallax, étagère]
  en: [Billy, Kallax]
frequency: 1
cases:
  - streamId: bulky
    steps: [dismantle-furniture]
    homePickup: true
    basis:
      source: riciclacasa-2021
