name:
  it: Antifurto di casa
  en: Burglar alarm
synonyms:
  it: [allarme, sensore di movimento]
  en: [security alarm, motion sensor]
keywords:
  it: [antifurto, sirena, centralina, sensore, fotocellula]
  en: [alarm panel, siren, sensor]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, remove-batteries]
    basis:
      principle: electrical
parts: [batteries]
