name:
  it: Carriola
  en: Wheelbarrow
synonyms:
  it: [carrello da giardino]
  en: [garden cart]
keywords:
  it: [carrello portapacchi, spandiconcime]
  en: [hand truck, lawn spreader]
frequency: 1
cases:
  - streamId: bulky
    steps: [shake-off-soil]
    homePickup: true
    basis:
      principle: bulky-object
