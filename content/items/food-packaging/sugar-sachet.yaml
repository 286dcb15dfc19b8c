name:
  it: Bustina dello zucchero
  en: Sugar sachet
synonyms:
  it: [bustina del dolcificante]
  en: [sugar packet]
keywords:
  it: [involucro della bustina di tè]
  en: [tea bag envelope]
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
      it: Carta oleata o plastificata
      en: Greaseproof or coated paper
    qualifiers: [coated]
    keywords:
      it: [bustina del lievito]
      en: [yeast sachet]
    streamId: residual
    steps: [empty]
    basis:
      principle: unrecyclable-paper
