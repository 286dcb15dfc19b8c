name:
  it: Gonna
  en: Skirt
synonyms:
  it: [sottana, minigonna]
  en: [miniskirt]
keywords:
  it: [kilt]
  en: [kilt]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
