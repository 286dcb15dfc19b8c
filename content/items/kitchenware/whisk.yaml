name:
  it: Frusta da cucina
  en: Whisk
synonyms:
  it: [frusta a mano, sbattiuova]
  en: [balloon whisk, egg beater]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica o silicone
      en: Plastic or silicone
    qualifiers: [plastic, rubber]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-packaging]
