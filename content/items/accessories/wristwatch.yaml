name:
  it: Orologio da polso
  en: Wristwatch
synonyms:
  it: [orologio]
  en: [watch]
frequency: 1
cases:
  - when:
      it: A pila o digitale
      en: Battery or digital
    qualifiers: [electric]
    keywords:
      it: [orologio al quarzo, Swatch]
      en: [quartz watch]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: A carica, senza pila
      en: Wind-up, no battery
    qualifiers: [manual]
    keywords:
      it: [orologio automatico, orologio da tasca a carica]
      en: [automatic watch, wind-up pocket watch]
    streamId: residual
    steps:
      - it: Prima di buttarlo, fallo valutare.
        en: Have it valued before throwing it away.
    basis:
      principle: no-separate-collection
