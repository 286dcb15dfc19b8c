name:
  it: Caramelle e cioccolato
  en: Sweets and chocolate
synonyms:
  it: [caramelle, cioccolato]
  en: [sweets, chocolate]
keywords:
  it: [cioccolatini, confetti, torrone, liquirizia, uovo di cioccolato]
  en: [candy, toffee, marshmallows]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      principle: kitchen-scraps
