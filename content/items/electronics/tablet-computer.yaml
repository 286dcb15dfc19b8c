name:
  it: Tablet
  en: Tablet computer
synonyms:
  it: [iPad]
  en: [tablet, iPad]
keywords:
  it: [Galaxy Tab]
  en: [Galaxy Tab]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, remove-memory-card, small-device-take-back]
    basis:
      source: small-electricals-2016
warnings: [built-in-battery]
