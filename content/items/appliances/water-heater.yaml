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
      - it: Fai scollegare corrente e gas da un tecnico.
        en: Have a technician disconnect power and gas.
      - it: Svuota l'acqua quando è fredda.
        en: Drain the water once it is cold.
      - appliance-take-back
    homePickup: true
    basis:
      principle: electrical
