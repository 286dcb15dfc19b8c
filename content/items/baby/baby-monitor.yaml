name:
  it: Baby monitor
  en: Baby monitor
synonyms:
  it: [radiolina per neonati]
  en: [baby alarm]
keywords:
  it: [dispositivo antiabbandono, baby control]
  en: [baby camera, car seat alarm]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
