name:
  it: Polistirolo
  en: Polystyrene
synonyms:
  it: [polistirolo da imballaggio, barre di polistirolo]
  en: [styrofoam, expanded polystyrene]
keywords:
  it: [polistirene, EPS, polistirolo espanso, angolari di polistirolo]
  en: [EPS, foam packaging, foam blocks]
frequency: 2
cases:
  - when:
      it: Da imballaggio
      en: Packaging
    streamId: plastic-metal
    steps:
      - it: Spezzalo quanto basta per il sacchetto.
        en: Break it up just enough to fit the bag.
      - remove-tape
    basis:
      source: ama-packaging
  - when:
      it: Oggetto, non imballaggio
      en: An object, not packaging
    streamId: residual
    steps:
      - it: Spezzalo quanto basta per il sacchetto.
        en: Break it up just enough to fit the bag.
    basis:
      principle: plastic-object
