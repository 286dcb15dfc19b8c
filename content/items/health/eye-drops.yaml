name:
  it: Collirio
  en: Eye drops
synonyms:
  it: [gocce oculari]
  en: [eyedrops]
keywords:
  it: [lacrime artificiali, gocce per le orecchie]
  en: [artificial tears, ear drops]
frequency: 2
cases:
  - when:
      it: Con farmaco dentro
      en: With medicine left
    qualifiers: [full]
    streamId: medicines
    steps: [unbox-keep-closed]
    basis:
      source: medicines-2025
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
parts: [box-and-leaflet]
