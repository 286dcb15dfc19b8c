name:
  it: Flacone di medicinali
  en: Medicine bottle
synonyms:
  it: [boccetta dei farmaci, flacone dello sciroppo]
  en: [syrup medicine bottle]
frequency: 2
cases:
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [only-if-empty, remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    keywords:
      it: [tubetto delle compresse effervescenti, barattolo delle pillole]
      en: [pill bottle, prescription bottle, vitamin bottle]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con farmaco dentro
      en: With medicine left
    qualifiers: [full]
    streamId: medicines
    steps: [unbox-keep-closed]
    basis:
      source: medicines-2025
parts: [box-and-leaflet]
