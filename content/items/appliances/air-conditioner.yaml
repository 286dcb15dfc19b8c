name:
  it: Condizionatore
  en: Air conditioner
synonyms:
  it: [climatizzatore, aria condizionata]
  en: [air conditioning unit]
keywords:
  it: [split, unità esterna, pompa di calore]
  en: [AC unit, heat pump, aircon, window air conditioner]
frequency: 1
cases:
  - when:
      it: Fisso, a parete
      en: Fixed to the wall
    streamId: electricals
    steps:
      - it: Fallo smontare da un tecnico abilitato.
        en: Have a qualified technician remove it.
      - appliance-take-back
    homePickup: true
    basis:
      source: riciclacasa-2021
  - when:
      it: Portatile
      en: Portable
    keywords:
      it: [condizionatore portatile, Pinguino]
      en: [portable air conditioner]
    streamId: electricals
    steps:
      - drain-water
      - it: Trasportalo in verticale.
        en: Carry it upright.
      - appliance-take-back
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings: [refrigerant-pipes]
