name:
  it: Tubo della carta da cucina
  en: Kitchen roll tube
synonyms:
  it: [anima dello Scottex]
  en: [paper towel tube]
keywords:
  it: [rotolo interno della pellicola]
  en: [paper towel core, foil roll core]
frequency: 3
cases:
  - streamId: paper
    steps: [flatten]
    basis:
      principle: clean-paper
