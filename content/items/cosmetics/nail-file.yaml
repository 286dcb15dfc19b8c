name:
  it: Limetta per unghie
  en: Nail file
synonyms:
  it: [limetta, lima per unghie]
  en: [emery board]
keywords:
  it: [buffer per unghie, separadita]
  en: [nail buffer, toe separators]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Non si ricicla, di qualunque materiale sia.
        en: It is not recycled, whatever it is made of.
    basis:
      principle: no-separate-collection
