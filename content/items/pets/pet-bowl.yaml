name:
  it: Ciotola per animali
  en: Pet bowl
synonyms:
  it: [ciotola del cane, ciotola del gatto]
  en: [dog bowl, cat bowl]
keywords:
  it: [mangiatoia, beverino]
  en: [bird feeder]
frequency: 1
cases:
  - when:
      it: Di plastica o ceramica
      en: Plastic or ceramic
    qualifiers: [plastic, ceramic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [fontanella per gatti, distributore automatico di crocchette]
      en: [pet fountain, automatic feeder]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [not-packaging]
