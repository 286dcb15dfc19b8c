name:
  it: Sacchetto di plastica
  en: Plastic bag
synonyms:
  it: [busta di plastica, borsa di plastica]
  en: [plastic carrier bag, polythene bag]
keywords:
  it: [sacchetto di nylon, busta della lavanderia, busta trasparente dei vestiti]
  en: [poly bag, dry cleaning bag, newspaper bag, retail bag]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - empty
      - it: Controlla che non resti dentro lo scontrino.
        en: Check that no receipt is left inside.
    basis:
      source: ama-packaging
