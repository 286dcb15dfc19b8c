name:
  it: Trasportino
  en: Pet carrier
synonyms:
  it: [trasportino per gatti]
  en: [cat carrier, dog crate]
keywords:
  it: [kennel]
  en: [travel crate]
frequency: 1
cases:
  - when:
      it: Rigido
      en: Rigid
    qualifiers: [plastic, metal]
    streamId: bulky
    steps: [donate]
    basis:
      principle: bulky-object
  - when:
      it: Morbido
      en: Soft
    qualifiers: [fabric]
    streamId: residual
    steps: [fold-and-tie]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
