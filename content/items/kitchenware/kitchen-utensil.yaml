name:
  it: Utensile da cucina
  en: Kitchen utensil
synonyms:
  it: [attrezzi da cucina]
  en: [cooking utensils, kitchenware]
keywords:
  it: [casalinghi]
  en: [utensils, kitchen gadget]
frequency: 2
cases:
  - when:
      it: Di plastica o tascabile
      en: Plastic or pocket-size
    qualifiers: [plastic, rubber, small]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [metal, wood]
    streamId: bulky
    steps: [wipe-off-grease]
    basis:
      principle: wood-metal-object
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-packaging]
