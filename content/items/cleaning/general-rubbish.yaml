name:
  it: Rifiuto indifferenziato
  en: General rubbish
synonyms:
  it: [indifferenziato, spazzatura, immondizia]
  en: [garbage, trash, residual waste]
keywords:
  it: [indifferenziata, monnezza, mondezza, rifiuti, secco, non riciclabile]
  en: [rubbish, waste, litter, non-recyclable]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Togli prima ciò che si può riciclare.
        en: First take out whatever can be recycled.
      - check-no-battery
    basis:
      principle: no-separate-collection
