name:
  it: Cartuccia di toner
  en: Toner cartridge
synonyms:
  it: [toner, tamburo per fotocopiatrice]
  en: [toner, drum unit]
keywords:
  it: [toner esausto, cartuccia laser, drum, vaschetta di recupero toner]
  en: [laser cartridge, photocopier drum, waste toner]
frequency: 2
cases:
  - streamId: hazardous
    steps:
      - it: Chiudi in un sacchetto, senza scuotere.
        en: Seal it in a bag without shaking it.
    basis:
      source: ama-summary-2018
warnings:
  - it: "Non aprirla: la polvere non va respirata."
    en: "Do not open it: the powder should not be inhaled."
