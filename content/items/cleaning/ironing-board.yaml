name:
  it: Asse da stiro
  en: Ironing board
synonyms:
  it: [tavola da stiro]
  en: [ironing table]
keywords:
  it: [stiramaniche]
  en: [sleeve board]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: bulky
    steps: [fold-and-tie]
    homePickup: true
    basis:
      principle: wood-metal-object
  - when:
      it: Aspirante o riscaldato
      en: With a fan or heater
    qualifiers: [electric]
    streamId: electricals
    steps: [fold-and-tie]
    basis:
      principle: electrical
