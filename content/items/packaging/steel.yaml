name:
  it: Acciaio
  en: Steel
synonyms:
  it: [acciaio zincato]
  en: [galvanised steel]
frequency: 2
cases:
  - when:
      it: Imballaggio vuoto
      en: Empty packaging
    qualifiers: [empty]
    keywords:
      it: [imballaggi in acciaio, FE 40]
      en: [steel packaging, tinplate, FE 40]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: steel-packaging
  - when:
      it: Oggetto o rottame
      en: Object or scrap
    qualifiers: [large]
    keywords:
      it: [acciaio inox]
      en: [stainless steel]
    streamId: bulky
    steps: [remove-other-materials]
    basis:
      principle: wood-metal-object
  - when:
      it: Pezzetto tascabile
      en: Pocket-size piece
    qualifiers: [small]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
