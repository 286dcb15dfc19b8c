name:
  it: Cavallo a dondolo
  en: Rocking horse
synonyms:
  it: [cavalluccio]
  en: [rocking toy]
frequency: 1
cases:
  - streamId: bulky
    steps: [check-no-battery, donate]
    basis:
      principle: bulky-object
