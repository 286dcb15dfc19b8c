name:
  it: Deodorante
  en: Deodorant
synonyms:
  it: [deodorante stick, deodorante roll-on]
  en: [antiperspirant, deodorant stick, roll-on]
keywords:
  it: [antitraspirante]
  en: []
frequency: 2
cases:
  - when:
      it: Contenitore di plastica vuoto
      en: Empty plastic container
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Contenitore di vetro vuoto
      en: Empty glass container
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Stick o roll-on non finito
      en: Stick or roll-on, unfinished
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    keywords:
      it: [deodorante spray]
      en: [spray deodorant, body spray]
    streamId: plastic-metal
    steps: [check-no-gas-left]
    basis:
      source: ama-packaging
  - when:
      it: Bomboletta non vuota
      en: Aerosol that is not empty
    qualifiers: [full]
    keywords:
      it: [deodorante spray pieno]
      en: [full spray deodorant]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
