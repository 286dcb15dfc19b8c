name:
  it: Cellulare
  en: Mobile phone
synonyms:
  it: [smartphone, telefonino, telefono]
  en: [smartphone, cell phone, phone]
keywords:
  it: [iPhone, Android, Samsung Galaxy, Nokia, telefono cellulare]
  en: [iPhone, Android, cellphone, BlackBerry, flip phone, cellular phone]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Cancella i dati e togli la SIM.
        en: Erase your data and take out the SIM.
      - remove-batteries
      - small-device-take-back
    basis:
      source: centres-accept-2022
parts: [batteries]
warnings: [built-in-battery]
