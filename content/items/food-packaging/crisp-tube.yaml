name:
  it: Tubo delle patatine
  en: Crisp tube
synonyms:
  it: [tubo delle Pringles, barattolo di cartone]
  en: [Pringles can, cardboard can]
keywords:
  it: [Pringles]
  en: [spiral wound container, chip canister]
frequency: 2
cases:
  - streamId: paper
    steps:
      - it: Togli il tappo e stacca il fondo di metallo.
        en: Take off the lid and the metal base.
      - read-pack-label
    basis:
      principle: mixed-packaging
parts:
  - plastic-cap
  - name:
      it: Fondo di metallo
      en: Metal base
    streamId: plastic-metal
    basis:
      principle: steel-packaging
