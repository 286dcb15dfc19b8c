name:
  it: Deodorante per ambienti
  en: Air freshener
synonyms:
  it: [profumatore per ambienti, deodorante per la casa]
  en: [room spray]
keywords:
  it: [Glade, Air Wick]
  en: [Febreze, Glade]
frequency: 2
cases:
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [check-no-gas-left]
    basis:
      source: ama-packaging
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    keywords:
      it: [deodorante in gel]
      en: [gel air freshener]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
  - when:
      it: A spina o a pile
      en: Plug-in or battery type
    qualifiers: [electric]
    keywords:
      it: [profumatore a spina]
      en: [plug-in air freshener]
    streamId: electricals
    steps:
      - it: Togli la ricarica e le pile.
        en: Take out the refill and any batteries.
    basis:
      principle: electrical
