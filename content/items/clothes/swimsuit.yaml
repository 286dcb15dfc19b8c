name:
  it: Costume da bagno
  en: Swimsuit
synonyms:
  it: [costume, bikini]
  en: [swimming costume, bathing suit, swimwear]
keywords:
  it: [pareo, copricostume]
  en: [bikini, swim trunks, sarong]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
