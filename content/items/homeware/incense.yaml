name:
  it: Incenso
  en: Incense
synonyms:
  it: [bastoncino d'incenso]
  en: [incense stick, joss stick]
keywords:
  it: [palo santo, carta d'Armenia]
  en: [incense cone]
frequency: 2
cases:
  - streamId: residual
    steps: [cool]
    basis:
      principle: no-separate-collection
