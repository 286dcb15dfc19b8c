name:
  it: Asse di legno
  en: Plank
synonyms:
  it: [tavola di legno, trave, listello]
  en: [wooden board, wooden beam]
keywords:
  it: [palanca, perline di legno, morale]
  en: [decking, two by four, wood panelling, joist, lumber, deck board]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-nails-screws, tie-in-bundles]
    homePickup: true
    basis:
      principle: wood-metal-object
