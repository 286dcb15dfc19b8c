name:
  it: Stampelle ortopediche
  en: Crutches
synonyms:
  it: [stampelle per camminare, canadesi]
  en: [elbow crutch]
keywords:
  it: [bastone da passeggio, tripode]
  en: [walking stick, walking cane]
frequency: 1
cases:
  - streamId: bulky
    steps: [return-if-on-loan, donate]
    basis:
      principle: wood-metal-object
