name:
  it: Macchinina
  en: Toy car
synonyms:
  it: [automobilina, camioncino]
  en: [toy truck, model car]
keywords:
  it: [Hot Wheels, ruspa giocattolo]
  en: [Hot Wheels, die-cast car]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
