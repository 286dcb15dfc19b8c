name:
  it: Ombrellone
  en: Parasol
synonyms:
  it: [ombrellone da giardino, ombrellone da spiaggia]
  en: [patio umbrella, beach umbrella]
keywords:
  it: [base dell'ombrellone]
  en: [parasol base, sunshade]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - fold-tie-shut
      - it: Svuota la base da acqua o sabbia.
        en: Empty any water or sand from the base.
    homePickup: true
    basis:
      principle: bulky-object
