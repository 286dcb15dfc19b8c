name:
  it: Cartuccia di gas
  en: Gas cartridge
synonyms:
  it: [bomboletta da campeggio, cartuccia di butano]
  en: [camping gas canister, butane cartridge]
keywords:
  it: [Campingaz, cartuccia di gas non ricaricabile, bomboletta del fornelletto, ricarica gas per accendini, bombola da campeggio]
  en: [Campingaz, fuel canister, single-use propane cylinder, lighter refill]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Tienila in un luogo fresco e aerato.
        en: Keep it somewhere cool and ventilated.
    basis:
      source: ministry-gas
warnings: [never-pierce]
