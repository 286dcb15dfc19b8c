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
      - donate
      - it: "Se è idraulico, abbassalo e trasportalo in piedi: contiene olio."
        en: "If it is hydraulic, lower it and carry it upright: it holds oil."
    basis:
      principle: wood-metal-object
