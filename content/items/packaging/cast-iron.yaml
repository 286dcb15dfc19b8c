name:
  it: Ghisa
  en: Cast iron
synonyms:
  it: [oggetti in ghisa]
  en: [cast iron objects]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-other-materials]
    basis:
      source: cerroncino-2023
