name:
  it: Escrementi di animali
  en: Pet waste
synonyms:
  it: [cacca del cane, deiezioni canine]
  en: [dog poo, dog poop]
keywords:
  it: [feci del gatto, bisogni del cane, sacchetti per deiezioni, cacca, guano]
  en: [animal feces, cat poop, poop bag, droppings, dog waste]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Raccogli in un sacchetto e annodalo.
        en: Pick it up in a bag and knot it.
    basis:
      principle: no-separate-collection
