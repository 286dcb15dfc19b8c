name:
  it: Palline di Natale
  en: Christmas baubles
synonyms:
  it: [addobbi natalizi, decorazioni di Natale]
  en: [Christmas ornaments, Christmas decorations]
keywords:
  it: [puntale, addobbi]
  en: [bauble, tree topper, holiday decorations]
frequency: 2
cases:
  - when:
      it: Di plastica, legno o stoffa
      en: Plastic, wood or fabric
    qualifiers: [plastic, wood, fabric, polystyrene]
    streamId: residual
    steps: [check-no-battery]
    basis:
      principle: no-separate-collection
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, ceramic]
    streamId: residual
    steps: [wrap-sharp, not-glass]
    basis:
      principle: other-glass-ceramics
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
