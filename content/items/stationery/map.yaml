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
  - streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
warnings: [coated-is-residual]
