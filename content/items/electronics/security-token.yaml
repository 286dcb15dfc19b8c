name:
  it: Token della banca
  en: Bank security token
synonyms:
  it: [chiavetta OTP]
  en: []
keywords:
  it: [token, Telepass]
  en: [toll transponder]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings:
  - built-in-battery
  - it: Se è in comodato, va restituito a chi te lo ha dato.
    en: If it is on loan, return it to whoever issued it.
