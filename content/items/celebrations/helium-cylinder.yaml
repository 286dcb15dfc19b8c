name:
  it: Bombola di elio
  en: Helium cylinder
synonyms:
  it: [bombola per palloncini]
  en: [helium tank, balloon gas]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Chiudi bene la valvola.
        en: Close the valve tightly.
      - it: Se è a noleggio, rendila al negozio.
        en: If it is hired, return it to the shop.
    basis:
      principle: no-known-route
warnings: [never-pierce]
