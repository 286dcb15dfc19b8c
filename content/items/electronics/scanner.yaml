name:
  it: Scanner
  en: Scanner
synonyms:
  it: [scanner per documenti]
  en: [flatbed scanner]
keywords:
  it: [lettore di codici a barre]
  en: [barcode reader]
frequency: 1
cases:
  - streamId: electricals
    steps: [unplug-wind-cable, appliance-take-back]
    basis:
      principle: electrical
