name:
  it: Pastiglie dei freni
  en: Brake pads
synonyms:
  it: [dischi dei freni, ganasce]
  en: [brake discs, brake shoes]
keywords:
  it: [ferodi, freni]
  en: [brake rotors, brakes]
frequency: 1
cases:
  - streamId: ask-ama
    steps: [bag-against-dust, ask-garage]
    basis:
      principle: no-known-route
warnings:
  - it: "Quelle molto vecchie possono contenere amianto: non soffiare via la polvere."
    en: "Very old ones may contain asbestos: do not blow the dust off."
