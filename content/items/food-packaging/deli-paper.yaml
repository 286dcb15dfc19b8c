name:
  it: Carta per affettati
  en: Deli paper
synonyms:
  it: [carta del salumiere, carta del macellaio]
  en: [butcher paper, deli wrap]
keywords:
  it: [carta del formaggio, carta dei salumi, carta politenata, carta del pizzicarolo, carta della pescheria]
  en: [cheese paper, freezer paper]
frequency: 3
cases:
  - when:
      it: Strati non separabili
      en: Layers do not separate
    qualifiers: [coated]
    streamId: residual
    steps: [remove-food]
    basis:
      source: christmas-tips-2012
  - when:
      it: Pulita, senza la pellicola
      en: Clean, film peeled off
    streamId: paper
    steps:
      - it: Stacca la pellicola dalla carta.
        en: Peel the film off the paper.
    basis:
      principle: mixed-packaging
parts: [plastic-film]
