name:
  it: Sveglia
  en: Alarm clock
synonyms:
  it: [sveglia da comodino]
  en: [bedside clock]
frequency: 1
cases:
  - when:
      it: A pile o con la spina
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: A carica, senza pile
      en: Wind-up, with no battery
    qualifiers: [manual]
    streamId: residual
    steps: [confirm-mechanical]
    basis:
      principle: no-separate-collection
parts: [batteries]
