name:
  it: Piccoli elettrodomestici
  en: Small appliances
synonyms:
  it: []
  en: [small electricals]
keywords:
  it: [piccoli RAEE]
  en: []
frequency: 2
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      source: weekend-february-2026
parts: [batteries]
