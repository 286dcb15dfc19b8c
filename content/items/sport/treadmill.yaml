name:
  it: Tapis roulant
  en: Treadmill
synonyms:
  it: [tappeto da corsa]
  en: [running machine]
keywords:
  it: [pedana vibrante]
  en: [walking pad]
frequency: 1
cases:
  - streamId: electricals
    steps: [fold-and-tie, appliance-take-back]
    homePickup: true
    basis:
      principle: electrical
