name:
  it: Camicia
  en: Shirt
synonyms:
  it: [camicetta, blusa]
  en: [blouse, dress shirt]
keywords:
  it: [casacca, tunica]
  en: [tunic]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
