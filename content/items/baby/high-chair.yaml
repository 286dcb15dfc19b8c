name:
  it: Seggiolone
  en: High chair
synonyms:
  it: [seggiolone per la pappa]
  en: [highchair, feeding chair]
keywords:
  it: [alzasedia, torre montessoriana]
  en: [learning tower]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate, fold-and-tie]
    homePickup: true
    basis:
      principle: bulky-object
