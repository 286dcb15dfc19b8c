name:
  it: Accessori elettrici per auto
  en: Car electrical accessory
synonyms:
  it: [cavi per batteria auto, avviatore]
  en: [jump leads, jump starter]
keywords:
  it: [mantenitore di carica, antifurto auto, wallbox, interfono per casco]
  en: [jumper cables, trickle charger, car alarm, EV charger]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
