name:
  it: Calamita
  en: Magnet
synonyms:
  it: [magnete, calamita da frigo]
  en: [fridge magnet]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
warnings:
  - it: "Se ingerite sono pericolose: tienile lontane dai bambini."
    en: "Magnets are dangerous if swallowed: keep them away from children."
