name:
  it: Busta dell'insalata
  en: Salad bag
synonyms:
  it: [sacchetto della verdura in busta]
  en: [lettuce bag]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
