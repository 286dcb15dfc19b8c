name:
  it: Telecomando
  en: Remote control
synonyms:
  it: [telecomando della TV, radiocomando]
  en: [remote, TV remote]
keywords:
  it: [telecomando del cancello, apricancello]
  en: [clicker, garage remote]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
