name:
  it: Catalogo
  en: Catalogue
synonyms:
  it: []
  en: [catalog]
keywords:
  it: [elenco telefonico, Pagine Gialle, Pagine Bianche]
  en: [phone book, telephone directory, Yellow Pages]
frequency: 2
cases:
  - streamId: paper
    steps: [remove-tape]
    basis:
      principle: clean-paper
