name:
  it: Pentola di rame
  en: Copper pan
synonyms:
  it: [paiolo]
  en: [copper pot]
keywords:
  it: []
  en: [cauldron]
frequency: 1
cases:
  - streamId: bulky
    steps: [wipe-off-grease, donate]
    basis:
      source: cerroncino-2023
warnings: [not-packaging]
