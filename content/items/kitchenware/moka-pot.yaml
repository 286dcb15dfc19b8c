name:
  it: Moka
  en: Moka pot
synonyms:
  it: [caffettiera, macchinetta del caffè da fornello]
  en: [stovetop coffee maker, coffee pot]
keywords:
  it: [Bialetti, caffettiera napoletana]
  en: [Bialetti, percolator]
frequency: 1
cases:
  - when:
      it: Da fornello
      en: Stovetop
    qualifiers: [metal]
    streamId: bulky
    steps:
      - it: Togli i fondi e la guarnizione.
        en: Remove the grounds and the gasket.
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
parts: [coffee-grounds]
warnings: [not-packaging]
