name:
  it: Lavatrice
  en: Washing machine
synonyms:
  it: [lavabiancheria, lavasciuga]
  en: [washer-dryer, clothes washer]
keywords:
  it: [lavapanni]
  en: [washer, laundry machine]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Svuota l'acqua dal filtro e dai tubi.
        en: Drain the filter and the hoses.
      - tape-doors
      - appliance-take-back
    homePickup: true
    basis:
      source: riciclacasa-2021
