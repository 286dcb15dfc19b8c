name:
  it: Carta da lucido
  en: Tracing paper
synonyms:
  it: [carta da ricalco]
  en: [drafting vellum]
keywords:
  it: [pergamena, carta lucida]
  en: [vellum]
frequency: 1
cases:
  - streamId: residual
    steps: [not-paper]
    basis:
      principle: no-separate-collection
