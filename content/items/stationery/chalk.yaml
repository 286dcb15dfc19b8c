name:
  it: Gessetto
  en: Chalk
synonyms:
  it: [gesso per lavagna]
  en: [blackboard chalk]
keywords:
  it: [cancellino, cimosa]
  en: [sidewalk chalk, board eraser]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Chiudi la polvere in un sacchetto.
        en: Seal the dust in a bag.
    basis:
      principle: no-separate-collection
