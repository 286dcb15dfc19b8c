name:
  it: Cric
  en: Car jack
synonyms:
  it: [martinetto]
  en: [trolley jack]
keywords:
  it: [crick, bloccasterzo, chiave a croce]
  en: [axle stand, steering lock, tire iron]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Abbassalo del tutto.
        en: Lower it fully.
      - it: "Se è idraulico, trasportalo in piedi: contiene olio."
        en: "If it is hydraulic, carry it upright: it holds oil."
    basis:
      principle: wood-metal-object
