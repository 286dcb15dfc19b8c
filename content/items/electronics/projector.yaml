name:
  it: Proiettore
  en: Projector
synonyms:
  it: [videoproiettore]
  en: [video projector]
keywords:
  it: [diaproiettore, proiettore per diapositive, lavagna luminosa]
  en: [slide projector, overhead projector]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - cool
      - it: Lascia dentro la lampada, senza romperla.
        en: Leave the lamp inside, unbroken.
    basis:
      principle: electrical
