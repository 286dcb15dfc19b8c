name:
  it: Spazzolino da denti
  en: Toothbrush
synonyms:
  it: [spazzolino]
  en: [manual toothbrush]
keywords:
  it: [spazzolino di bambù, testina dello spazzolino, puliscilingua, coprispazzolino]
  en: [bamboo toothbrush, toothbrush head, tongue scraper]
frequency: 2
cases:
  - when:
      it: Senza pile
      en: Without a battery
    qualifiers: [manual]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      source: corepla-2019
  - when:
      it: Con pila o ricaricabile
      en: Battery or rechargeable
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
