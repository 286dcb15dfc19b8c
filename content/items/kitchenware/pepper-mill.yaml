name:
  it: Macinapepe
  en: Pepper mill
synonyms:
  it: [saliera, macinino]
  en: [salt shaker, pepper grinder]
keywords:
  it: [pepiera, macinasale]
  en: [salt cellar]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-glass]
