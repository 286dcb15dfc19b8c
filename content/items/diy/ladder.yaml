name:
  it: Scala
  en: Ladder
synonyms:
  it: [scaletta, scala a pioli]
  en: [stepladder, extension ladder]
keywords:
  it: [scaleo, trabattello, ponteggio]
  en: [scaffold tower, scaffolding]
frequency: 1
cases:
  - streamId: bulky
    steps: [fold-and-tie]
    homePickup: true
    basis:
      principle: bulky-object
