name:
  it: Acciaio
  en: Steel
synonyms:
  it: []
  en: []
frequency: 2
cases:
  - when:
      it: Imballaggio vuoto
      en: Empty packaging
    qualifiers: [empty]
    keywords:
      it: [imballaggi in acciaio]
      en: [steel packaging, tinplate]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: steel-packaging
  - when:
      it: Oggetto o rottame
      en: Object or scrap
    qualifiers: [large]
    keywords:
      it: [acciaio inox, acciaio zincato]
      en: [stainless steel, galvanised steel]
    streamId: bulky
    steps: [remove-other-materials]
    basis:
      principle: wood-metal-object
warnings: [offcut-is-residual]
