name:
  it: Elastico da fitness
  en: Resistance band
synonyms:
  it: [corda per saltare]
  en: [skipping rope]
keywords:
  it: [banda elastica]
  en: [jump rope, exercise band]
frequency: 1
cases:
  - streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
