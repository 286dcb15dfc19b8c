name:
  it: Mensola
  en: Shelf
synonyms:
  it: [ripiano]
  en: [wall shelf]
keywords:
  it: [reggimensola, staffa TV]
  en: [shelves, shelf bracket, TV wall mount]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-nails-screws, protect-glass-panels]
    basis:
      principle: bulky-object
