name:
  it: Gioco per animali
  en: Pet toy
synonyms:
  it: [gioco per cani, gioco per gatti]
  en: [dog toy, cat toy]
keywords:
  it: [osso di gomma, ruota del criceto]
  en: [chew toy, hamster wheel]
frequency: 2
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [check-no-battery]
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
