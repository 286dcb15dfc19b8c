name:
  it: Modellino
  en: Scale model
synonyms:
  it: [modellismo, miniatura]
  en: [model kit, miniatures]
keywords:
  it: [Warhammer, diorama, veliero in miniatura]
  en: [Airfix, Warhammer, diorama]
frequency: 1
cases:
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      principle: no-separate-collection
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [aeromodello]
      en: [model aircraft]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [bulky-if-oversized]
