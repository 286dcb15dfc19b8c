name:
  it: Rubinetto
  en: Tap
synonyms:
  it: [miscelatore, rubinetteria]
  en: [faucet, mixer tap]
keywords:
  it: [valvola, raccordi idraulici, saracinesca idraulica]
  en: [valve, plumbing fittings, stopcock]
frequency: 1
cases:
  - streamId: bulky
    steps: [drain-water]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
