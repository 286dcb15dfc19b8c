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
  - streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
warnings:
  - it: I piccoli ritagli vanno nell'indifferenziato.
    en: Small offcuts are residual waste.
