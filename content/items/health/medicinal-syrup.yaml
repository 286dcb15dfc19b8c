name:
  it: Sciroppo medicinale
  en: Cough syrup
synonyms:
  it: [sciroppo, sciroppo per la tosse]
  en: [liquid medicine, cough mixture]
keywords:
  it: [gocce orali, sospensione orale, lassativo]
  en: [oral drops, liquid medication, laxative]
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
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
parts: [box-and-leaflet]
warnings: [never-drain]
