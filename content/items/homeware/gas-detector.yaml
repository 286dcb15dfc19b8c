name:
  it: Rilevatore di gas
  en: Gas detector
synonyms:
  it: [rilevatore di monossido]
  en: [carbon monoxide alarm]
keywords:
  it: [sensore fughe di gas]
  en: [CO detector, carbon monoxide detector]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
