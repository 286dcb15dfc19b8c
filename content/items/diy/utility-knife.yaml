name:
  it: Taglierino
  en: Utility knife
synonyms:
  it: [cutter, trincetto]
  en: [box cutter, craft knife]
keywords:
  it: [lama del taglierino, coltellino svizzero]
  en: [Stanley knife, utility blade, penknife, pocket knife]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Chiudi o copri la lama.
        en: Close or cover the blade.
      - it: Chiudi le lame sciolte tra due cartoncini.
        en: Tape loose blades between two pieces of card.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
