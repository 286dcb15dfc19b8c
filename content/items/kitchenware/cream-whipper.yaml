name:
  it: Sifone da cucina
  en: Cream whipper
synonyms:
  it: [sifone per panna, sifone del seltz]
  en: [soda siphon]
frequency: 1
cases:
  - when:
      it: Scarico, senza cartuccia
      en: Discharged, with no cartridge
    qualifiers: [empty]
    streamId: bulky
    steps:
      - it: Scarica la pressione e togli la cartuccia.
        en: Release the pressure and remove the cartridge.
    basis:
      principle: wood-metal-object
  - when:
      it: Cartuccia con gas
      en: Cartridge with gas left
    qualifiers: [full]
    keywords:
      it: [cartuccia per sifone]
      en: [cream charger]
    streamId: ask-ama
    steps:
      - it: Tieni lontano dal calore.
        en: Keep it away from heat.
    basis:
      principle: no-known-route
warnings: [never-pierce]
