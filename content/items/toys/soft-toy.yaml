name:
  it: Peluche
  en: Soft toy
synonyms:
  it: [pupazzo, orsacchiotto]
  en: [teddy bear, stuffed animal]
keywords:
  it: [pupazzo di stoffa, Trudi, doudou, orsetto]
  en: [plush, cuddly toy, stuffed toy]
frequency: 2
cases:
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    keywords:
      it: [peluche sonoro]
      en: [musical plush]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [bulky-if-oversized]
