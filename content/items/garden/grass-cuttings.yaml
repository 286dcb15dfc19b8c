name:
  it: Erba tagliata
  en: Grass cuttings
synonyms:
  it: [sfalci, erba, rifiuti verdi]
  en: [grass clippings, garden waste, yard waste]
keywords:
  it: [sfalcio del prato, scarti di giardino, verde, zolle]
  en: [grass, lawn mowings, yard trimmings, green waste, sod, turf]
frequency: 2
cases:
  - streamId: garden
    steps:
      - remove-stones-plastic
      - it: "Falla appassire: pesa e ingombra meno."
        en: "Let it wilt: it gets lighter and smaller."
    basis:
      source: weekend-march-2026
