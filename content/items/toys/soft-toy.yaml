name:
  it: Peluche
  en: Soft toy
synonyms:
  it: [pupazzo, orsacchiotto]
  en: [teddy bear, stuffed animal]
keywords:
  it: [pupazzo di stoffa, Trudi, doudou]
  en: [plush, cuddly toy, stuffed toy]
frequency: 2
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
    streamId: bulky
    steps: [donate]
    basis:
      principle: bulky-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [peluche sonoro]
      en: [musical plush]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
