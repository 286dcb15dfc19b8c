name:
  it: Telo per proiettore
  en: Projector screen
synonyms:
  it: [schermo di proiezione]
  en: [projection screen]
frequency: 1
cases:
  - streamId: bulky
    steps: [roll-up-tie]
    basis:
      principle: bulky-object
warnings: [motor-is-electrical]
