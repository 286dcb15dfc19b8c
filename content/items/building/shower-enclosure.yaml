name:
  it: Box doccia
  en: Shower enclosure
synonyms:
  it: [cabina doccia]
  en: [shower door, shower screen]
keywords:
  it: [parete doccia]
  en: [shower stall]
frequency: 1
cases:
  - streamId: bulky
    steps: [tape-glass, take-apart]
    basis:
      principle: bulky-object
warnings: [not-glass]
