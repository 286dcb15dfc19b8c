name:
  it: Potature
  en: Prunings
synonyms:
  it: [rami, ramaglie, frasche]
  en: [branches, hedge trimmings, twigs]
keywords:
  it: [siepe, rametti, sterpaglie, rovi, arbusti, cespugli, edera, foglie di palma, canne, oleandro, legno da potatura, ramoscelli]
  en: [shrubs, bushes, brushwood, brambles, ivy, vines, palm fronds, tree limbs]
frequency: 2
cases:
  - streamId: garden
    steps:
      - tie-in-bundles
      - it: Con i rami spinosi usa i guanti.
        en: Wear gloves for thorny branches.
    basis:
      source: weekend-march-2026
