name:
  it: Spray nasale
  en: Nasal spray
synonyms:
  it: [gocce per il naso]
  en: [nose drops]
keywords:
  it: [spray per la gola, Rinazina]
  en: [throat spray, decongestant]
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
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [only-if-empty, remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Bomboletta salina non vuota
      en: Saline aerosol, not empty
    qualifiers: [full]
    keywords:
      it: [spray di acqua di mare]
      en: [seawater nasal aerosol]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
parts: [box-and-leaflet]
