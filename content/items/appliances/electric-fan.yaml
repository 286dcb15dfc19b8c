name:
  it: Ventilatore
  en: Electric fan
synonyms:
  it: [ventilatore a piantana, ventilatore da soffitto]
  en: [fan, ceiling fan]
keywords:
  it: [pale da soffitto, ventilatore a torre, raffrescatore]
  en: [pedestal fan, desk fan, tower fan, box fan, air cooler]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - unplug-wind-cable
      - it: Se è a soffitto, togli la corrente prima di smontarlo.
        en: For a ceiling fan, switch off the mains before removing it.
      - appliance-take-back
    basis:
      principle: electrical
