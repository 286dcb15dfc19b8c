name:
  it: Divano
  en: Sofa
synonyms:
  it: [sofà, divano letto, divanetto]
  en: [couch, settee, sofa bed]
keywords:
  it: [divano angolare, chaise longue, canapè, dormeuse]
  en: [loveseat, sectional, chesterfield, chaise longue, hide-a-bed]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Prenota il ritiro o portalo al centro.
        en: Book a pickup or take it to a centre.
      - it: Svita i piedini e lega le parti che si aprono.
        en: Unscrew the feet and tie down anything that unfolds.
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings: [motor-is-electrical]
