name:
  it: Metallo
  en: Metal
synonyms:
  it: [rottami metallici, oggetti di metallo]
  en: [scrap metal, metal objects]
keywords:
  it: [ottone, bronzo, zinco, peltro, stagno, piombo]
  en: [brass, bronze, zinc, pewter, scrap lead]
frequency: 2
cases:
  - when:
      it: Oggetto o rottame
      en: Object or scrap
    qualifiers: [large]
    streamId: bulky
    steps: [remove-other-materials, wrap-sharp]
    basis:
      principle: wood-metal-object
  - when:
      it: Imballaggio vuoto
      en: Empty packaging
    qualifiers: [empty]
    keywords:
      it: [imballaggi metallici]
      en: [metal packaging]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
  - when:
      it: Pezzetto tascabile
      en: Pocket-size piece
    qualifiers: [small]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
