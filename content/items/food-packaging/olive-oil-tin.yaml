name:
  it: Latta dell'olio d'oliva
  en: Olive oil tin
synonyms:
  it: [lattina dell'olio, tanica dell'olio d'oliva]
  en: [cooking oil can]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [drain, oil-goes-apart]
    basis:
      source: ama-packaging
