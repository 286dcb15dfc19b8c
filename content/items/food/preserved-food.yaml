name:
  it: Sottoli e sottaceti
  en: Pickles and preserves
synonyms:
  it: [sottaceti, conserve, sottoli]
  en: [pickles, preserves]
keywords:
  it: [olive, capperi, carciofini, giardiniera]
  en: [olives, capers, gherkins, sauerkraut]
frequency: 2
cases:
  - streamId: organic
    steps: [drain, oil-goes-apart]
    basis:
      principle: kitchen-scraps
