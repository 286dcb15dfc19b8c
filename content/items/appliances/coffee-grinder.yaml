name:
  it: Macinacaffè elettrico
  en: Coffee grinder
synonyms:
  it: [macinacaffè]
  en: [electric grinder]
keywords:
  it: [grattugia elettrica, macinaspezie elettrico, macinapepe elettrico, tritacarne elettrico]
  en: [electric grater, spice grinder, electric pepper mill, electric mincer, meat grinder]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, remove-batteries, small-device-take-back]
    basis:
      source: weekend-february-2026
