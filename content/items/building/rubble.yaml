name:
  it: Calcinacci
  en: Rubble
synonyms:
  it: [inerti, macerie, detriti edili]
  en: [building debris, construction waste]
keywords:
  it: [intonaco, materiale edile, scarti di ristrutturazione, materiale di risulta, massetto]
  en: [demolition waste, renovation waste, hardcore, wall plaster, masonry]
frequency: 1
cases:
  - streamId: rubble
    steps:
      - sturdy-sacks
      - it: Togli legno, plastica, cavi e metalli.
        en: Pick out wood, plastic, cables and metal.
    basis:
      source: centres-accept-2022
warnings:
  - it: Mai nei cassonetti né accanto.
    en: Never in or beside the street bins.
