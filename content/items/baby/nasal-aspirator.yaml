name:
  it: Aspiratore nasale
  en: Nasal aspirator
synonyms:
  it: [aspiramuco]
  en: [snot sucker]
keywords:
  it: [Narhinel]
  en: [NoseFrida]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: residual
    steps: [empty-rinse]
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
