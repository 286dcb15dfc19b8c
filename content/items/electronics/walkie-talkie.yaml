name:
  it: Ricetrasmittente
  en: Walkie-talkie
synonyms:
  it: [walkie-talkie]
  en: [two-way radio]
keywords:
  it: [baracchino, cercapersone]
  en: [CB radio, pager]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
