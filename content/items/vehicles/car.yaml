name:
  it: Automobile
  en: Car
synonyms:
  it: [auto, macchina da rottamare, veicolo]
  en: [vehicle, scrap car]
keywords:
  it: [rottamazione, furgone, camper, roulotte, rimorchio, macchina]
  en: [automobile, van, caravan, trailer, RV, truck]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Rivolgiti a un demolitore autorizzato.
        en: Go to an authorised vehicle dismantler.
      - it: Se ne compri una nuova, chiedi al concessionario.
        en: If you are buying another, ask the dealer.
    basis:
      principle: no-known-route
