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
    steps: [hammer-down-nails]
    homePickup: true
    basis:
      principle: wood-metal-object
