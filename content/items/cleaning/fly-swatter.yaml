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
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
