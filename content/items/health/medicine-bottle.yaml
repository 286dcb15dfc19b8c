name:
  it: Flacone di medicinali
  en: Medicine bottle
synonyms:
  it: [boccetta dei farmaci, flacone dello sciroppo]
  en: [syrup medicine bottle]
frequency: 2
cases:
  - when:
      it: Contenitore di vetro vuoto
      en: Empty glass container
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Contenitore di plastica vuoto
      en: Empty plastic container
    qualifiers: [empty, plastic]
    keywords:
      it: [tubetto delle compresse effervescenti, barattolo delle pillole]
      en: [pill bottle, prescription bottle, vitamin bottle]
    streamId: plastic-metal
    steps: [empty]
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
