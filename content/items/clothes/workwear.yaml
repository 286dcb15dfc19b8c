name:
  it: Abiti da lavoro
  en: Workwear
synonyms:
  it: [tuta da lavoro, divisa]
  en: [work clothes, uniform, overalls]
keywords:
  it: [camice, grembiule, parannanza, uniforme, grembiule di scuola, zinale]
  en: [apron, coveralls, lab coat, scrubs, school uniform]
frequency: 1
cases:
  - when:
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: Intrisi di vernice o solvente
      en: Soaked in paint or solvent
    streamId: hazardous
    steps: [close-in-bag]
    basis:
      principle: paint-solvents
warnings: [ruined-textile]
