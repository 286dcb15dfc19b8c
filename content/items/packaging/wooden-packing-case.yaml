name:
  it: Cassa di legno
  en: Wooden packing case
synonyms:
  it: [imballaggio di legno]
  en: [shipping crate, wood packaging]
keywords:
  it: [botte, barile di legno]
  en: [wooden barrel, cask]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Ribatti i chiodi che sporgono.
        en: Hammer down any protruding nails.
    homePickup: true
    basis:
      principle: wood-metal-object
