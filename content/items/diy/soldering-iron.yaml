name:
  it: Saldatore
  en: Soldering iron
synonyms:
  it: [saldatrice]
  en: [welder]
keywords:
  it: [saldatore a stagno, pirografo]
  en: [welding machine, soldering station, wood burning pen]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - cool
      - it: Avvolgi il cavo.
        en: Wind up the cable.
    basis:
      principle: electrical
