name:
  it: Lenza
  en: Fishing line
synonyms:
  it: [filo da pesca, ami da pesca]
  en: [fish hooks, fishing lure]
keywords:
  it: [filo di nylon, esche artificiali, galleggiante, rete da pesca]
  en: [monofilament, fishing float, fishing net]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Taglia il filo e chiudi gli ami nel nastro.
        en: Cut up the line and wrap hooks in tape.
    basis:
      principle: no-separate-collection
