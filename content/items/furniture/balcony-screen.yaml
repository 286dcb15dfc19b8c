name:
  it: Frangivista
  en: Balcony screen
synonyms:
  it: [arella]
  en: [reed screen, privacy screen]
keywords:
  it: [incannucciata]
  en: [bamboo screen, artificial hedge]
frequency: 1
cases:
  - streamId: bulky
    steps: [roll-up-tie]
    basis:
      principle: bulky-object
