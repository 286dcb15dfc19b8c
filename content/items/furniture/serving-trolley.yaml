name:
  it: Carrello portavivande
  en: Serving trolley
synonyms:
  it: [carrello da cucina]
  en: [kitchen trolley, bar cart]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, protect-glass-panels]
    homePickup: true
    basis:
      source: centres-accept-2022
