name:
  it: Massaggiatore elettrico
  en: Massager
synonyms:
  it: [pistola massaggiante]
  en: [massage gun]
keywords:
  it: [idromassaggio plantare, massaggiatore, cuscino massaggiante, vibratore, sex toy elettrico]
  en: [foot spa, massage cushion, vibrator, electric sex toy]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
