name:
  it: Navigatore satellitare
  en: Sat nav
synonyms:
  it: [navigatore, GPS]
  en: [GPS, GPS navigator]
keywords:
  it: [TomTom, Garmin, localizzatore, AirTag]
  en: [TomTom, Garmin, tracker tag, AirTag]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [built-in-battery]
