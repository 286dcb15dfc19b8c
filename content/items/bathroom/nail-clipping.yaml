name:
  it: Unghie tagliate
  en: Nail clippings
synonyms:
  it: [unghie]
  en: [fingernails, toenails]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Raccogli in un pezzetto di carta.
        en: Gather them in a scrap of paper.
    basis:
      principle: no-separate-collection
