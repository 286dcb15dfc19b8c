name:
  it: Scatola di polistirolo
  en: Polystyrene box
synonyms:
  it: [cassetta di polistirolo, cassetta del pesce]
  en: [styrofoam cooler, fish box]
keywords:
  it: [contenitore di polistirolo della mozzarella]
  en: [foam box]
frequency: 1
cases:
  - streamId: plastic-metal
    steps:
      - empty-rinse
      - it: Spezzala se non entra nel sacchetto.
        en: Break it up if it does not fit the bag.
    basis:
      source: christmas-tips-2012
