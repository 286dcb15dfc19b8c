name:
  it: Cartina geografica
  en: Map
synonyms:
  it: [mappa, carta stradale]
  en: [road map]
keywords:
  it: [piantina della città, stradario, planimetria]
  en: [street map, blueprint]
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
      it: Plastificata
      en: Laminated
    qualifiers: [coated, plastic]
    streamId: residual
    steps: [not-paper]
    basis:
      source: christmas-tips-2012
