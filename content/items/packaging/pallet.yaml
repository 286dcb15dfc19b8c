name:
  it: Pallet
  en: Pallet
synonyms:
  it: [bancale, pedana di legno]
  en: [wooden pallet, skid]
frequency: 1
cases:
  - streamId: bulky
    steps: [hammer-down-nails]
    homePickup: true
    basis:
      principle: wood-metal-object
