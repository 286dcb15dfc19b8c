name:
  it: Tagliacapelli
  en: Hair clippers
synonyms:
  it: [macchinetta per capelli, tosatrice]
  en: [hair trimmer]
keywords:
  it: [rifinitore, tagliapeli per naso]
  en: [nose trimmer, pet clippers]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      source: weekend-february-2026
parts: [batteries]
warnings: [built-in-battery]
