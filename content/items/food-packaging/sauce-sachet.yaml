name:
  it: Bustina di salsa
  en: Sauce sachet
synonyms:
  it: [bustina del ketchup, bustina monodose]
  en: [ketchup packet, condiment packet]
keywords:
  it: [bustina della maionese, monoporzione di marmellata]
  en: [soy sauce packet, creamer cup, dip pot]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [squeeze-out-fully]
    basis:
      principle: plastic-packaging
