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
      it: Piccola o in plastica
      en: Small or plastic
    qualifiers: [small, plastic]
    streamId: residual
    steps: [metal-not-packaging]
    basis:
      principle: no-separate-collection
  - when:
      it: Grande, in metallo
      en: Large, made of metal
    qualifiers: [large, metal]
    streamId: bulky
    steps: [metal-not-packaging]
    basis:
      principle: wood-metal-object
  - when:
      it: A pile o con la spina
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
