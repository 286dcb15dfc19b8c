name:
  it: Telecamera di sorveglianza
  en: Security camera
synonyms:
  it: [telecamera IP]
  en: [CCTV camera]
keywords:
  it: [videosorveglianza, dash cam, fototrappola]
  en: [dash cam, trail camera]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-memory-card, erase-data, small-device-take-back]
    basis:
      principle: electrical
