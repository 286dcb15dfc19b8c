name:
  it: Timer da cucina
  en: Kitchen timer
synonyms:
  it: [contaminuti]
  en: [egg timer]
frequency: 1
cases:
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: A molla
      en: Wind-up
    qualifiers: [manual]
    streamId: residual
    steps: [confirm-mechanical]
    basis:
      principle: no-separate-collection
