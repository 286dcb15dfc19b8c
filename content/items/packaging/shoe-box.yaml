name:
  it: Scatola delle scarpe
  en: Shoe box
synonyms:
  it: [scatola per calzature]
  en: [shoebox]
keywords:
  it: [scatola della camicia]
  en: [shirt box]
frequency: 2
cases:
  - streamId: paper
    steps:
      - empty-flatten-box
      - it: Togli la bustina antiumidità.
        en: Take out the silica gel sachet.
    basis:
      source: paper-campaign-2024
