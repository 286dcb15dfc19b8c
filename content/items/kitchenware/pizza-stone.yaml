name:
  it: Pietra refrattaria
  en: Pizza stone
synonyms:
  it: [pietra ollare]
  en: [baking stone]
frequency: 1
cases:
  - streamId: rubble
    steps: [cool, wipe-off-grease]
    basis:
      principle: rubble
