name:
  it: Segnalibro
  en: Bookmark
synonyms:
  it: [segnapagina]
  en: [page marker]
frequency: 1
cases:
  - when:
      it: Di carta
      en: Paper
    qualifiers: [paper]
    streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
  - when:
      it: Plastificato o di altro materiale
      en: Laminated or another material
    qualifiers: [coated, plastic, metal, leather, fabric]
    streamId: residual
    steps: [not-paper]
    basis:
      principle: no-separate-collection
