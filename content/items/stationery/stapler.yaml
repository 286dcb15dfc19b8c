name:
  it: Spillatrice
  en: Stapler
synonyms:
  it: [cucitrice, pinzatrice]
  en: [desk stapler]
keywords:
  it: [perforatrice, bucafogli, levapunti]
  en: [hole punch, staple remover]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile o con la spina
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
