name:
  it: Deodorante
  en: Deodorant
synonyms:
  it: [deodorante stick, deodorante roll-on]
  en: [antiperspirant, deodorant stick, roll-on]
keywords:
  it: [antitraspirante, deodorante spray]
  en: [spray deodorant, body spray]
frequency: 2
cases:
  - when:
      it: Vuoto, di plastica o metallo
      en: Empty, plastic or metal
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - only-if-empty
      - it: Se è una bomboletta, controlla che non esca più gas.
        en: If it is an aerosol, check that no more gas comes out.
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [only-if-empty, remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    keywords:
      it: [deodorante spray pieno]
      en: [full spray deodorant]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
warnings:
  - it: Uno stick o un roll-on non finito va nell'indifferenziato.
    en: An unfinished stick or roll-on is residual waste.
