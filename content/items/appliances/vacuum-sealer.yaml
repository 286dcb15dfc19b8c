name:
  it: Macchina per sottovuoto
  en: Vacuum sealer
synonyms:
  it: [sigillatrice]
  en: [bag sealer]
keywords:
  it: [termosigillatrice]
  en: [FoodSaver]
frequency: 1
cases:
  - streamId: electricals
    steps: [unplug-wind-cable, appliance-take-back]
    basis:
      source: weekend-february-2026
