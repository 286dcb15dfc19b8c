name:
  it: Modellino
  en: Scale model
synonyms:
  it: [modellismo, miniatura]
  en: [model kit, miniatures]
keywords:
  it: [Warhammer]
  en: [Airfix, Warhammer]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      principle: no-separate-collection
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    keywords:
      it: [diorama, veliero in miniatura]
      en: [diorama]
    streamId: bulky
    steps: [check-no-battery, donate]
    basis:
      principle: bulky-object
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
