name:
  it: Bollitore elettrico
  en: Electric kettle
synonyms:
  it: [bollitore, teiera elettrica]
  en: [kettle, jug kettle]
keywords:
  it: [cuociuova]
  en: [egg cooker, tea urn]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - drain-water
      - it: Consegna anche la base.
        en: Hand in the base too.
      - small-device-take-back
    basis:
      source: weekend-february-2026
