name:
  it: Epilatore
  en: Epilator
synonyms:
  it: [depilatore elettrico, epilatore a luce pulsata]
  en: [IPL hair remover]
keywords:
  it: [Silk-épil, scaldacera]
  en: [Silk-épil, wax heater]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      source: weekend-february-2026
parts: [batteries]
