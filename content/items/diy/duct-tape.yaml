name:
  it: Nastro telato
  en: Duct tape
synonyms:
  it: [nastro americano, nastro di carta]
  en: [gaffer tape, masking tape]
keywords:
  it: [nastro per mascheratura, scotch di carta]
  en: [painter tape]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Appallottola i pezzi usati.
        en: Ball up the used pieces.
    basis:
      principle: no-separate-collection
warnings: [not-paper]
