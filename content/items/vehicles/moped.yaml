name:
  it: Motorino
  en: Moped
synonyms:
  it: [scooter, moto, ciclomotore]
  en: [motorbike, motorcycle, motor scooter]
keywords:
  it: [Vespa, motocicletta, minicar, quad]
  en: [Vespa, ATV, dirt bike]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Rivolgiti a un demolitore autorizzato.
        en: Go to an authorised vehicle dismantler.
      - keep-tank-closed
    basis:
      principle: no-known-route
