name:
  it: Lumino del cimitero
  en: Grave candle
synonyms:
  it: [cero votivo]
  en: [cemetery light, memorial candle]
frequency: 2
cases:
  - when:
      it: Di cera
      en: Wax
    streamId: residual
    steps: [cool]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    keywords:
      it: [lumino elettrico]
      en: [LED grave light]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
