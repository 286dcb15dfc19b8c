name:
  it: Scaldabiberon
  en: Bottle warmer
synonyms:
  it: [scaldapappa]
  en: [baby food warmer]
frequency: 1
cases:
  - streamId: electricals
    steps: [empty, small-device-take-back]
    basis:
      principle: electrical
