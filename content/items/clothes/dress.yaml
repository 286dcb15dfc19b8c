name:
  it: Vestito da donna
  en: Dress
synonyms:
  it: [abito da donna]
  en: [frock, gown]
keywords:
  it: [abito da sposa, abito da sera]
  en: [wedding dress, evening dress]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
