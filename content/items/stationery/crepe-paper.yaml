name:
  it: Carta crespa
  en: Crepe paper
synonyms:
  it: [carta increspata]
  en: []
frequency: 1
cases:
  - streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
warnings: [coated-is-residual]
