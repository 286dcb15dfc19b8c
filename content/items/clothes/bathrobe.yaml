name:
  it: Accappatoio
  en: Bathrobe
synonyms:
  it: [accappatoio di spugna]
  en: [robe]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
