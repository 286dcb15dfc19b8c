name:
  it: Piastrella
  en: Tile
synonyms:
  it: [mattonella]
  en: [ceramic tile, floor tile]
keywords:
  it: [cotto, marmette, mosaico, klinker]
  en: [wall tile, porcelain tile, mosaic, terrazzo]
frequency: 1
cases:
  - streamId: rubble
    steps:
      - sturdy-sacks
      - it: "I bordi rotti tagliano: usa i guanti."
        en: "Broken edges cut: wear gloves."
    basis:
      principle: rubble
warnings: [not-glass]
