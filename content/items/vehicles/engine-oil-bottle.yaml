name:
  it: Flacone dell'olio motore
  en: Engine oil bottle
synonyms:
  it: [latta dell'olio motore]
  en: [motor oil container]
keywords:
  it: []
  en: [motor oil jug]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - it: Richiudilo senza sciacquarlo.
        en: Close it without rinsing it.
      - it: Anche vuoto, trattiene residui d'olio.
        en: Even when empty, it holds oil residue.
    basis:
      principle: household-chemicals
