name:
  it: Pannocchia
  en: Corn cob
synonyms:
  it: [tutolo, mais]
  en: [corn husk, sweetcorn]
keywords:
  it: [granturco]
  en: [corn, maize]
frequency: 2
cases:
  - streamId: organic
    steps: [cut-large-scraps]
    basis:
      source: ama-organic
