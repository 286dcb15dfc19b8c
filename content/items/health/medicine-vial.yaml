name:
  it: Fiala di medicinale
  en: Medicine vial
synonyms:
  it: [fiala, fialetta]
  en: [vial, ampoule]
keywords:
  it: [fiale per iniezioni, fiale per aerosol, vaccino]
  en: [injection vial, vaccine, ampule]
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
      it: Fiala spezzata e vuota
      en: Snapped, empty ampoule
    qualifiers: [broken]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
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
