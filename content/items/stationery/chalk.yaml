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
      - it: "Chiudi in un sacchetto: fa polvere."
        en: "Close it in a bag: it sheds dust."
    basis:
      principle: no-separate-collection
