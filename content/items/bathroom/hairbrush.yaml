name:
  it: Spazzola per capelli
  en: Hairbrush
synonyms:
  it: [spazzola]
  en: [hair brush]
keywords:
  it: [spazzola districante]
  en: [detangling brush]
frequency: 1
cases:
  - when:
      it: Non elettrica
      en: Not electric
    qualifiers: [manual]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
