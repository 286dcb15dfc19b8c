name:
  it: Penna per insulina
  en: Insulin pen
synonyms:
  it: [penna per iniezioni, autoiniettore]
  en: [injection pen, auto-injector]
frequency: 2
cases:
  - when:
      it: Senza ago
      en: Without the needle
    keywords:
      it: [insulina, cartuccia di insulina, Ozempic]
      en: [insulin, insulin cartridge, Ozempic]
    streamId: medicines
    steps:
      - it: Svita l'ago e rimetti il cappuccio.
        en: Unscrew the needle and put the cap back on.
    basis:
      principle: medicines
  - when:
      it: Con ago fisso
      en: With a fixed needle
    keywords:
      it: [penna di adrenalina]
      en: [EpiPen, adrenaline pen]
    streamId: ask-ama
    steps:
      - use-rigid-container
      - it: Chiedi prima in farmacia se la ritirano.
        en: First ask your pharmacy whether it takes it.
    basis:
      principle: no-known-route
  - when:
      it: Elettronica
      en: Electronic
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Togli ago e cartuccia.
        en: Remove the needle and cartridge.
    basis:
      principle: electrical
parts: [box-and-leaflet]
