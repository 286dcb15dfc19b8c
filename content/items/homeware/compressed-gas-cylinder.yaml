name:
  it: Bombola usa e getta
  en: Disposable gas cylinder
synonyms:
  it: [bombola non ricaricabile]
  en: [non-refillable cylinder]
keywords:
  it: [gas compresso, bombola di argon, protossido di azoto, anidride carbonica, acetilene, freon]
  en: [compressed gas, argon cylinder, nitrous oxide, CO2 cartridge, freon]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Tienila in un luogo fresco e aerato.
        en: Keep it somewhere cool and ventilated.
    basis:
      principle: pressurised-gas
warnings: [never-pierce]
