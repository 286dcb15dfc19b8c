name:
  it: Affilacoltelli
  en: Knife sharpener
synonyms:
  it: [cote, pietra per affilare]
  en: [whetstone]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: residual
    steps: [donate]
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
