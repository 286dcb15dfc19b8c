name:
  it: Power bank
  en: Power bank
synonyms:
  it: [batteria esterna, caricatore portatile]
  en: [portable charger, external battery]
keywords:
  it: [powerbank]
  en: [powerbank]
frequency: 1
cases:
  - streamId: electricals
    steps: [keep-device-whole, small-device-take-back]
    basis:
      principle: electrical
warnings: [lithium-fire]
