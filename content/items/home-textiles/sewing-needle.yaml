name:
  it: Ago da cucito
  en: Sewing needle
synonyms:
  it: [ago, spillo]
  en: [pins, dressmaker pins]
keywords:
  it: [aghi e spilli, spilla da balia, puntaspilli]
  en: [safety pin, pincushion]
frequency: 1
cases:
  - streamId: residual
    steps: [use-rigid-container]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
