name:
  it: Ricambi auto
  en: Car part
synonyms:
  it: [pezzi di auto, ricambi moto]
  en: [auto parts, motorcycle parts]
keywords:
  it: [paraurti, marmitta, ammortizzatore, motore, portiera, frizione, alternatore, catalizzatore, specchietto retrovisore, fanale, sedile auto, batteria di auto elettrica, radiatore dell'auto, cruscotto, volante, fari, cintura di sicurezza]
  en: [bumper, exhaust, muffler, shock absorber, engine, alternator, catalytic converter, wing mirror, fender, EV battery]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Chiedi all'officina di ritirare il pezzo.
        en: Ask the garage to take the old part.
      - it: Non sappiamo se i centri AMA accettano parti di veicoli.
        en: We do not know whether AMA centres take vehicle parts.
    basis:
      principle: no-known-route
