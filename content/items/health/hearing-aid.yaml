name:
  it: Apparecchio acustico
  en: Hearing aid
synonyms:
  it: [protesi acustica]
  en: [hearing device]
keywords:
  it: [Amplifon, amplificatore acustico]
  en: [hearing amplifier]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
