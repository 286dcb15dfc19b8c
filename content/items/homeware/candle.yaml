name:
  it: Candela
  en: Candle
synonyms:
  it: [moccolo, candela profumata]
  en: [candle stub, scented candle]
keywords:
  it: [cera, cero, cera di candela, paraffina, candela alla citronella, stoppino, ceralacca]
  en: [wax, candle wax, paraffin wax, beeswax, citronella candle, wick, sealing wax]
frequency: 2
cases:
  - when:
      it: Di cera
      en: Wax
    streamId: residual
    steps: [cool]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    keywords:
      it: [candela LED]
      en: [LED candle, flameless candle]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
