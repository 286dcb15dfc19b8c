name:
  it: Lacci delle scarpe
  en: Shoelaces
synonyms:
  it: [lacci, stringhe]
  en: [laces, bootlaces]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Se dai via le scarpe, lasciali infilati.
        en: If you give the shoes away, leave them in.
    basis:
      principle: no-separate-collection
