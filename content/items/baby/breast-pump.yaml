name:
  it: Tiralatte
  en: Breast pump
synonyms:
  it: [pompa tiralatte]
  en: [milk pump]
frequency: 1
cases:
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: residual
    steps: [empty-rinse]
    basis:
      principle: plastic-object
