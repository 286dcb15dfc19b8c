name:
  it: Scacciamosche
  en: Fly swatter
synonyms:
  it: [paletta per mosche, schiacciamosche]
  en: [fly swat]
frequency: 1
cases:
  - when:
      it: Senza pile
      en: Without a battery
    qualifiers: [manual, plastic]
    streamId: residual
    steps: [no-need-to-dismantle]
    basis:
      principle: plastic-object
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
