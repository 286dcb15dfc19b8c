name:
  it: Sedia a sdraio
  en: Deckchair
synonyms:
  it: [sdraio, lettino prendisole]
  en: [sun lounger, deck chair]
keywords:
  it: [spiaggina, lettino da mare, sedia da campeggio]
  en: [beach chair, camping chair]
frequency: 1
cases:
  - streamId: bulky
    steps: [fold-tie-shut]
    homePickup: true
    basis:
      principle: bulky-object
