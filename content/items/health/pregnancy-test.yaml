name:
  it: Test di gravidanza
  en: Pregnancy test
synonyms:
  it: [stick di gravidanza]
  en: [pregnancy stick]
keywords:
  it: [test di ovulazione]
  en: [ovulation test]
frequency: 1
cases:
  - when:
      it: Senza display
      en: Without a display
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: Con display
      en: With a display
    qualifiers: [electric]
    keywords:
      it: [test di gravidanza digitale]
      en: [digital pregnancy test]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
parts: [box-and-leaflet]
