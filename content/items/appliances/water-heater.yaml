name:
  it: Scaldabagno
  en: Water heater
synonyms:
  it: [boiler, scaldacqua]
  en: [hot water tank, immersion heater]
keywords:
  it: [scaldabagno elettrico, scaldabagno a gas]
  en: [hot water cylinder, tankless heater]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - drain-water
      - it: Fai scollegare corrente e gas da un tecnico.
        en: Have a technician disconnect power and gas.
      - appliance-take-back
    homePickup: true
    basis:
      principle: electrical
