name:
  it: Microfono
  en: Microphone
synonyms:
  it: [radiomicrofono]
  en: [mic]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
