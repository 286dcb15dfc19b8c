name:
  it: Assorbiumidità
  en: Moisture absorber
synonyms:
  it: [sali antiumidità, mangiaumidità]
  en: [damp trap, dehumidifier crystals]
keywords:
  it: [Ariasana, cloruro di calcio]
  en: [DampRid]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Usa i guanti e chiudi i sali in un sacchetto.
        en: Wear gloves and bag the crystals.
    basis:
      principle: no-separate-collection
