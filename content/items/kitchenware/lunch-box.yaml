name:
  it: Portapranzo
  en: Lunch box
synonyms:
  it: [portavivande]
  en: [lunchbox, bento box]
keywords:
  it: [schiscetta, portamerenda]
  en: []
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
    keywords:
      it: [gavetta]
      en: [mess tin]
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
