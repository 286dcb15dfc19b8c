name:
  it: Manuale di istruzioni
  en: Instruction manual
synonyms:
  it: [libretto di istruzioni]
  en: [user guide]
keywords:
  it: [istruzioni, garanzia]
  en: [instructions, warranty]
frequency: 2
cases:
  - streamId: paper
    steps: [remove-binding]
    basis:
      principle: clean-paper
