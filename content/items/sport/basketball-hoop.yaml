name:
  it: Canestro
  en: Basketball hoop
synonyms:
  it: [porta da calcetto]
  en: [football goal]
keywords:
  it: [rete da pallavolo, tabellone da basket]
  en: [hockey net, volleyball net]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - take-apart
      - it: Svuota la base da acqua o sabbia.
        en: Empty any water or sand from the base.
    homePickup: true
    basis:
      principle: bulky-object
