name:
  it: Nastro da regalo
  en: Gift ribbon
synonyms:
  it: [nastrino, fiocco, coccarda]
  en: [ribbon, gift bow]
keywords:
  it: [rafia, nastro arricciabile, nastro]
  en: [bows, raffia, curling ribbon]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Staccalo dalla carta, o riusalo.
        en: Pull it off the paper, or reuse it.
    basis:
      source: christmas-tips-2012
