name:
  it: Radio
  en: Radio
synonyms:
  it: [radiolina, radiosveglia]
  en: [portable radio, clock radio]
keywords:
  it: [transistor, radio DAB, autoradio]
  en: [transistor radio, DAB radio, car stereo]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
