name:
  it: Sbattitore elettrico
  en: Hand mixer
synonyms:
  it: [fruste elettriche]
  en: [electric whisk, electric beater]
keywords:
  it: [montalatte elettrico, cappuccinatore, frullino a pile]
  en: [milk frother]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, remove-batteries, small-device-take-back]
    basis:
      source: weekend-february-2026
parts: [batteries]
