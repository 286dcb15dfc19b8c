name:
  it: Penna per insulina
  en: Insulin pen
synonyms:
  it: [penna per iniezioni]
  en: [injection pen]
frequency: 2
cases:
  - when:
      it: Con ago svitabile
      en: With a removable needle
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
      it: [penna di adrenalina, autoiniettore]
      en: [EpiPen, adrenaline pen, auto-injector]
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
