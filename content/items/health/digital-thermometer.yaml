name:
  it: Termometro digitale
  en: Digital thermometer
synonyms:
  it: [termometro elettronico, termometro a infrarossi]
  en: [electronic thermometer, infrared thermometer]
keywords:
  it: [termoscanner, termometro auricolare, termometro a batteria]
  en: [ear thermometer, forehead thermometer]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
