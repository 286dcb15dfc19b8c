name:
  it: Metallo
  en: Metal
synonyms:
  it: [rottami metallici, oggetti di metallo]
  en: [scrap metal, metal objects]
keywords:
  it: [ottone, bronzo, zinco, peltro, stagno]
  en: [brass, bronze, zinc, pewter]
frequency: 2
cases:
  - when:
      it: Oggetto o rottame
      en: Object or scrap
    qualifiers: [large]
    keywords:
      it: [piombo]
      en: [scrap lead]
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
