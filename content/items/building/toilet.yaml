name:
  it: Water
  en: Toilet
synonyms:
  it: [WC, sanitari, bidet]
  en: [toilet bowl, bidet, sanitary ware]
keywords:
  it: [tazza del bagno, gabinetto, cesso, orinatoio]
  en: [loo, urinal, lavatory]
frequency: 1
cases:
  - streamId: rubble
    steps:
      - drain-water
      - it: Smonta tavoletta, rubinetti e tubi.
        en: Take off the seat, taps and pipes.
    basis:
      principle: rubble
warnings: [not-glass]
