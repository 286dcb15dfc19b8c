name:
  it: Paravento
  en: Room divider
synonyms:
  it: [séparé]
  en: [folding screen]
keywords:
  it: [divisorio]
  en: [partition]
frequency: 1
cases:
  - streamId: bulky
    steps: [fold-tie-shut]
    homePickup: true
    basis:
      principle: bulky-object
