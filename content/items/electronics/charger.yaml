name:
  it: Caricabatterie
  en: Charger
synonyms:
  it: [caricatore, alimentatore]
  en: [phone charger, power adapter]
keywords:
  it: [caricabatterie del cellulare, carica batterie, trasformatore, caricatore wireless, base di ricarica, docking station, caricatore solare]
  en: [battery charger, laptop charger, power supply, AC adapter, transformer, docking station, solar charger]
frequency: 2
cases:
  - streamId: electricals
    steps: [coil-cable, small-device-take-back]
    basis:
      principle: electrical
