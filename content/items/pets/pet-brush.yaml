name:
  it: Spazzola per animali
  en: Pet brush
synonyms:
  it: [cardatore]
  en: [grooming brush]
keywords:
  it: [pettine antipulci]
  en: [flea comb]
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
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
