name:
  it: Condizionatore
  en: Air conditioner
synonyms:
  it: [climatizzatore, aria condizionata]
  en: [air conditioning unit]
keywords:
  it: [split, unità esterna, pompa di calore, condizionatore portatile, Pinguino]
  en: [AC unit, heat pump, aircon, window air conditioner, portable air conditioner]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Se è fisso, fallo smontare da un tecnico.
        en: If it is fixed, have a technician remove it.
      - it: Se è portatile, svuota l'acqua e trasportalo in verticale.
        en: If it is portable, drain it and carry it upright.
      - appliance-take-back
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings: [refrigerant-pipes]
