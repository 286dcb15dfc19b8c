name:
  it: Busta dei surgelati
  en: Frozen food bag
synonyms:
  it: [sacchetto dei surgelati]
  en: [frozen vegetable bag]
keywords:
  it: [sacchetto del ghiaccio]
  en: [ice bag]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
