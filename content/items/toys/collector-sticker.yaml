name:
  it: Figurine
  en: Collector stickers
synonyms:
  it: [figurine dei calciatori]
  en: [football stickers]
keywords:
  it: [figurine Panini, album di figurine]
  en: [Panini stickers, sticker album]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Se sono doppioni, prova a scambiarle.
        en: If they are duplicates, try swapping them.
    basis:
      principle: unrecyclable-paper
warnings: [not-paper]
