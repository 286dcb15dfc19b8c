name:
  it: Moquette
  en: Fitted carpet
synonyms:
  it: [quadrotte di moquette]
  en: [carpeting, carpet tiles]
keywords:
  it: [sottopavimento]
  en: [underlay, carpet padding]
frequency: 1
cases:
  - when:
      it: Rotoli
      en: Rolls
    qualifiers: [large]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
  - when:
      it: Piccoli ritagli
      en: Small offcuts
    qualifiers: [small]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: no-separate-collection
