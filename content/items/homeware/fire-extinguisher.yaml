name:
  it: Estintore
  en: Fire extinguisher
synonyms:
  it: [estintore a polvere]
  en: [extinguisher]
keywords:
  it: [estintore a CO2, estintore a schiuma]
  en: [powder extinguisher, CO2 extinguisher]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Lascia la sicura e non scaricarlo.
        en: Leave the pin in and do not discharge it.
      - it: I centri di raccolta possono ritirare quelli domestici, ma non sappiamo se quelli AMA lo fanno.
        en: Collection centres may take household ones, but we do not know whether AMA’s do.
    basis:
      source: ministry-gas
warnings: [never-pierce]
