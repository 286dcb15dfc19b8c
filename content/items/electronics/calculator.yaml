name:
  it: Calcolatrice
  en: Calculator
synonyms:
  it: [calcolatrice scientifica]
  en: [pocket calculator]
keywords:
  it: [calcolatrice solare, registratore di cassa, POS]
  en: [solar calculator, adding machine, cash register]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
