name:
  it: Legumi
  en: Pulses
synonyms:
  it: [baccelli]
  en: [beans, pea pods]
keywords:
  it: [fagioli, ceci, lenticchie, piselli, fave, fagiolini, lupini, fusaje]
  en: [legumes, lentils, chickpeas, peas, broad beans]
frequency: 2
cases:
  - streamId: organic
    steps: [drain]
    basis:
      source: ama-organic
