name:
  it: Pneumatico
  en: Tyre
synonyms:
  it: [gomme dell'auto, copertone]
  en: [tire, car tyre]
keywords:
  it: [gomme della macchina, gomme della moto, gomme invernali, ruota di scorta, ruota]
  en: [winter tires, motorcycle tire, spare wheel]
frequency: 1
cases:
  - when:
      it: Quando lo sostituisci
      en: When you replace it
    streamId: back-to-seller
    steps:
      - it: Lascialo al gommista che lo sostituisce.
        en: Leave it with the fitter who replaces it.
      - it: Il ritiro è già pagato con il nuovo.
        en: The price of the new one covers its disposal.
    basis:
      source: tyres-2015
  - when:
      it: Senza comprarne uno nuovo
      en: Without buying a new one
    streamId: ask-ama
    steps:
      - it: Tienilo al coperto, senza acqua dentro.
        en: Keep it under cover, with no water inside.
      - it: Non sappiamo se i centri AMA li accettano.
        en: We do not know whether AMA centres take them.
    basis:
      principle: no-known-route
