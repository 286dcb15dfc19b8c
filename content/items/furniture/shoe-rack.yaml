name:
  it: Scarpiera
  en: Shoe rack
synonyms:
  it: [portascarpe]
  en: [shoe cabinet]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, tape-doors]
    homePickup: true
    basis:
      source: centres-accept-2022
