name:
  it: Boccione dell'acqua
  en: Water cooler bottle
synonyms:
  it: [boccione]
  en: [water cooler jug]
keywords:
  it: []
  en: [5 gallon water jug]
frequency: 1
cases:
  - streamId: plastic-metal
    steps:
      - it: Se è a rendere, ridallo al fornitore.
        en: If returnable, give it back to the supplier.
      - it: Altrimenti svuotalo e schiaccialo.
        en: Otherwise empty and squash it.
    basis:
      principle: plastic-packaging
