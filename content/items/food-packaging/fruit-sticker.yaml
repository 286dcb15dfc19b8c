name:
  it: Bollino della frutta
  en: Fruit sticker
synonyms:
  it: [etichetta della frutta]
  en: [produce sticker]
keywords:
  it: [etichetta della bilancia, bollino]
  en: [PLU sticker]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Staccalo dalla buccia o dal sacchetto.
        en: Peel it off the skin or the bag.
    basis:
      principle: no-separate-collection
