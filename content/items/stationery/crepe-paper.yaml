name:
  it: Carta crespa
  en: Crepe paper
synonyms:
  it: [carta increspata]
  en: []
frequency: 1
cases:
  - when:
      it: Semplice
      en: Plain
    qualifiers: [clean]
    streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
  - when:
      it: Metallizzata o con glitter
      en: Metallic or with glitter
    qualifiers: [coated]
    streamId: residual
    steps: [not-paper]
    basis:
      principle: unrecyclable-paper
