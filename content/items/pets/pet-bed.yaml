name:
  it: Cuccia
  en: Pet bed
synonyms:
  it: [cuccia del cane, cuscino per animali]
  en: [dog bed, cat bed]
frequency: 1
cases:
  - when:
      it: Morbida e piccola
      en: Soft and small
    qualifiers: [small, fabric]
    streamId: residual
    steps: [fold-and-tie]
    basis:
      principle: no-separate-collection
  - when:
      it: Rigida o grande
      en: Rigid or large
    qualifiers: [large, wood, plastic]
    keywords:
      it: [casetta del cane, pollaio]
      en: [kennel, dog house, chicken coop]
    streamId: bulky
    steps: [empty]
    basis:
      principle: bulky-object
