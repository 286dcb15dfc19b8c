name:
  it: Comodino
  en: Bedside table
synonyms:
  it: [tavolino da notte]
  en: [nightstand]
keywords:
  it: []
  en: [night table]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, donate]
    homePickup: true
    basis:
      source: centres-accept-2022
