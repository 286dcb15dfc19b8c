name:
  it: Pentola a pressione
  en: Pressure cooker
synonyms:
  it: [pentola a pressione da fornello]
  en: [stovetop pressure cooker]
keywords:
  it: [Lagostina]
  en: []
frequency: 1
cases:
  - when:
      it: Da fornello
      en: Stovetop
    qualifiers: [manual]
    streamId: bulky
    steps:
      - it: Svuotala e lascia il coperchio aperto.
        en: Empty it and leave the lid open.
    basis:
      principle: wood-metal-object
  - when:
      it: Elettrica
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps: [empty]
    basis:
      principle: electrical
