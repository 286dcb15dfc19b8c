name:
  it: Box per bambini
  en: Playpen
synonyms:
  it: [recinto per bambini]
  en: [play yard]
keywords:
  it: [cancelletto di sicurezza, sponda per letto]
  en: [baby gate, stair gate, bed guard]
frequency: 1
cases:
  - streamId: bulky
    steps: [fold-and-tie, donate]
    basis:
      principle: bulky-object
