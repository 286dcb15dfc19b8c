name:
  it: Sedia
  en: Chair
synonyms:
  it: [seggiola, sedia pieghevole]
  en: [dining chair, folding chair]
keywords:
  it: [sedia a dondolo, sedia impagliata, sedia di plastica, sedia di legno]
  en: [rocking chair, plastic chair, wooden chair]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - donate
      - it: Se sono più di una, impilale.
        en: If there are several, stack them.
    homePickup: true
    basis:
      source: riciclacasa-2021
