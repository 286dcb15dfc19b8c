name:
  it: Carrello della spesa
  en: Shopping trolley
synonyms:
  it: [carrellino della spesa]
  en: [shopping cart, wheeled shopping bag]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty, fold-and-tie]
    basis:
      principle: wood-metal-object
