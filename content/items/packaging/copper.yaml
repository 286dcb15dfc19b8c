name:
  it: Rame
  en: Copper
synonyms:
  it: [oggetti in rame]
  en: [scrap copper]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-other-materials]
    basis:
      source: cerroncino-2023
