name:
  it: Peli di animali
  en: Pet hair
synonyms:
  it: [peli del cane, peli del gatto]
  en: [pet fur, dog hair]
keywords:
  it: [piume di uccelli, pelo]
  en: [cat hair, bird feathers]
frequency: 3
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
