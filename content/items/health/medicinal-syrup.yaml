name:
  it: Sciroppo medicinale
  en: Cough syrup
synonyms:
  it: [sciroppo, sciroppo per la tosse]
  en: [liquid medicine, cough mixture]
keywords:
  it: [gocce orali, sospensione orale, lassativo, Lexotan, Valium]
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
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
parts: [box-and-leaflet]
warnings: [never-drain]
