name:
  it: Mocio
  en: Mop
synonyms:
  it: [mop, ricambio del mocio]
  en: [mop head, floor mop]
keywords:
  it: [frange lavapavimenti]
  en: [sponge mop]
frequency: 2
cases:
  - streamId: residual
    steps:
      - wring-out
      - it: "Svita il manico: puoi riusarlo."
        en: "Unscrew the handle: you can reuse it."
    basis:
      principle: no-separate-collection
parts:
  - name:
      it: Manico di legno o metallo
      en: Wooden or metal handle
    streamId: bulky
    basis:
      principle: wood-metal-object
