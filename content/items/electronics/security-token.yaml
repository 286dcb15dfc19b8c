name:
  it: Token della banca
  en: Bank security token
synonyms:
  it: [chiavetta OTP]
  en: []
keywords:
  it: [chiave elettronica, token, chiave auto con telecomando, Telepass]
  en: [electronic key, key fob, car key fob, toll transponder]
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
