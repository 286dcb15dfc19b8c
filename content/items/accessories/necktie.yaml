name:
  it: Cravatta
  en: Tie
synonyms:
  it: [papillon, farfallino]
  en: [necktie, bow tie]
keywords:
  it: []
  en: [cravat]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
