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
  - when:
      it: Di carta
      en: Paper
    qualifiers: [paper]
    streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
  - when:
      it: Plastificato
      en: Laminated
    qualifiers: [coated, plastic]
    streamId: residual
    steps: [not-paper]
    basis:
      source: christmas-tips-2012
