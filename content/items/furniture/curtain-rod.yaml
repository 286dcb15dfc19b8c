name:
  it: Bastone per tende
  en: Curtain pole
synonyms:
  it: [riloga, binario per tende]
  en: [curtain rod, curtain rail]
keywords:
  it: [asta della tenda, scorritenda]
  en: [shower rod, curtain track]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-nails-screws]
    basis:
      principle: wood-metal-object
