name:
  it: Elettrodomestico
  en: Appliance
synonyms:
  it: [RAEE, apparecchio elettrico]
  en: [WEEE, electrical appliance]
keywords:
  it: [rifiuti elettrici, apparecchiatura elettrica, grandi elettrodomestici]
  en: [electricals, electrical waste, kitchen appliance, large appliance, white goods, major appliance]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, appliance-take-back, small-device-take-back]
    homePickup: true
    basis:
      principle: electrical
parts: [batteries]
