name:
  it: Stetoscopio
  en: Stethoscope
synonyms:
  it: [fonendoscopio]
  en: [acoustic stethoscope]
frequency: 1
cases:
  - when:
      it: Senza pile
      en: Without a battery
    qualifiers: [manual]
    streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
