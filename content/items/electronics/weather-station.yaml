name:
  it: Stazione meteo
  en: Weather station
synonyms:
  it: [termometro da ambiente digitale, igrometro]
  en: [digital room thermometer, hygrometer]
keywords:
  it: [barometro digitale]
  en: [digital barometer]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
