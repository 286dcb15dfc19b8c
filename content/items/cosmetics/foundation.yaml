name:
  it: Fondotinta
  en: Foundation
synonyms:
  it: [flacone di fondotinta]
  en: [liquid foundation]
keywords:
  it: [correttore per occhiaie, BB cream, primer viso]
  en: [concealer, BB cream, face primer]
frequency: 2
cases:
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
parts: [pump-or-trigger]
