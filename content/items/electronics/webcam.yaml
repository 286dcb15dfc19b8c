name:
  it: Webcam
  en: Webcam
synonyms:
  it: [telecamera del computer]
  en: [web camera]
frequency: 1
cases:
  - streamId: electricals
    steps: [coil-cable, small-device-take-back]
    basis:
      principle: electrical
