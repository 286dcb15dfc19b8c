name:
  it: Smartwatch
  en: Smartwatch
synonyms:
  it: [orologio smart, braccialetto fitness]
  en: [smart watch, fitness tracker]
keywords:
  it: [Apple Watch, Fitbit, smartband, contapassi, cardiofrequenzimetro]
  en: [Apple Watch, Fitbit, pedometer, wearable]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, small-device-take-back]
    basis:
      principle: electrical
warnings: [built-in-battery]
