name:
  it: Robot aspirapolvere
  en: Robot vacuum
synonyms:
  it: [robot lavapavimenti]
  en: [robot mop]
keywords:
  it: [Roomba, robottino]
  en: [Roomba]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Svuota polvere e acqua.
        en: Empty the dust and water.
      - it: Cancella le mappe di casa dall'app.
        en: Delete your home maps in its app.
      - remove-batteries
    basis:
      source: weekend-february-2026
parts: [batteries]
warnings: [built-in-battery]
