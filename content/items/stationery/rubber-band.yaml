name:
  it: Elastico
  en: Rubber band
synonyms:
  it: [elastico di gomma]
  en: [elastic band]
keywords:
  it: []
  en: [elastics]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
