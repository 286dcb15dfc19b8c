name:
  it: Casetta da giardino
  en: Garden shed
synonyms:
  it: [capanno, serra]
  en: [shed, greenhouse]
keywords:
  it: [legnaia]
  en: [cold frame]
frequency: 1
cases:
  - streamId: bulky
    steps: [take-apart, remove-nails-screws]
    homePickup: true
    basis:
      principle: bulky-object
