name:
  it: Biglietto da visita
  en: Business card
synonyms:
  it: [bigliettino]
  en: [visiting card]
keywords:
  it: [schede di cartoncino]
  en: [index card, flash cards]
frequency: 1
cases:
  - streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
warnings: [coated-is-residual]
