name:
  it: Multimetro
  en: Multimeter
synonyms:
  it: [tester elettrico, cercafase]
  en: [voltage tester]
keywords:
  it: [voltmetro, cercametalli, metal detector]
  en: [voltmeter, stud finder, metal detector]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
