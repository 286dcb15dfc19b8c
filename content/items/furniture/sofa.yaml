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
  - when:
      it: Senza motore
      en: With no motor
    qualifiers: [manual]
    streamId: bulky
    steps:
      - it: Prenota il ritiro o portalo al centro.
        en: Book a pickup or take it to a centre.
      - it: Svita i piedini e lega le parti che si aprono.
        en: Unscrew the feet and tie down anything that unfolds.
    homePickup: true
    basis:
      source: riciclacasa-2021
  - when:
      it: Con motore elettrico
      en: With an electric motor
    qualifiers: [electric]
    keywords:
      it: [divano motorizzato]
      en: [power reclining sofa]
    streamId: electricals
    steps: [unplug-wind-cable]
    homePickup: true
    basis:
      principle: electrical
