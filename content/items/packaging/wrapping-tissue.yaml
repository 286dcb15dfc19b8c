name:
  it: Carta velina
  en: Tissue paper
synonyms:
  it: [velina da imballaggio]
  en: [wrapping tissue]
frequency: 2
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper, clean]
    streamId: paper
    steps: [remove-tape]
    basis:
      principle: clean-paper
  - when:
      it: Metallizzata o con glitter
      en: Metallic or glittery
    qualifiers: [coated]
    streamId: residual
    steps:
      - it: Separala dalla carta pulita.
        en: Keep it apart from clean paper.
    basis:
      principle: unrecyclable-paper
