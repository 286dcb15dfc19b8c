name:
  it: Brandina
  en: Folding bed
synonyms:
  it: [branda, letto pieghevole]
  en: [camp bed, rollaway bed]
frequency: 1
cases:
  - streamId: bulky
    steps: [fold-tie-shut]
    homePickup: true
    basis:
      source: riciclacasa-2021
