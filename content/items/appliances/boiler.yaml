name:
  it: Caldaia
  en: Boiler
synonyms:
  it: [caldaia a gas, caldaia murale]
  en: [gas boiler, combi boiler]
keywords:
  it: [caldaietta, caldaia a condensazione]
  en: [furnace, central heating boiler]
frequency: 1
cases:
  - streamId: electricals
    steps: [gas-technician, drain-water, appliance-take-back]
    homePickup: true
    basis:
      principle: electrical
