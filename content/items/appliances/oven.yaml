name:
  it: Forno
  en: Oven
synonyms:
  it: [forno elettrico, forno da incasso]
  en: [electric oven, built-in oven]
keywords:
  it: [forno a gas, forno ventilato]
  en: [wall oven, convection oven, gas oven]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - mains-off
      - it: Se va a gas, fallo scollegare da un tecnico.
        en: If it runs on gas, have a technician disconnect it.
      - appliance-take-back
    homePickup: true
    basis:
      principle: electrical
