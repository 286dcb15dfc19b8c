name:
  it: Bustina dello zucchero
  en: Sugar sachet
synonyms:
  it: [bustina del dolcificante]
  en: [sugar packet]
keywords:
  it: [bustina del lievito, involucro della bustina di tè]
  en: [tea bag envelope, yeast sachet]
frequency: 3
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper, clean]
    streamId: paper
    steps: [empty]
    basis:
      principle: clean-paper
  - when:
      it: Carta plastificata o oleata
      en: Coated or greaseproof paper
    qualifiers: [coated]
    streamId: residual
    steps: [empty]
    basis:
      principle: unrecyclable-paper
