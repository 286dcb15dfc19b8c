name:
  it: Sex toy
  en: Sex toy
synonyms:
  it: [gadget erotico]
  en: [adult toy]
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
      it: Senza parti elettriche
      en: No electrical parts
    qualifiers: [manual]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
