name:
  it: Pantaloni
  en: Trousers
synonyms:
  it: [calzoni]
  en: [pants, slacks]
keywords:
  it: [pantaloncini, bermuda, leggings]
  en: [shorts, leggings]
frequency: 2
cases:
  - streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
