name:
  it: Materiale elettrico
  en: Electrical fittings
synonyms:
  it: [spina elettrica, spinotto]
  en: [electrical plug, connector]
keywords:
  it: [spina, connettore, morsettiera, relè]
  en: [relay, terminal block]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, small-device-take-back]
    basis:
      principle: electrical
