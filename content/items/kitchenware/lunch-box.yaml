name:
  it: Portapranzo
  en: Lunch box
synonyms:
  it: [portavivande, gavetta]
  en: [lunchbox, bento box]
keywords:
  it: [schiscetta, portamerenda]
  en: [mess tin]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-food]
    basis:
      principle: electrical
warnings: [not-packaging]
