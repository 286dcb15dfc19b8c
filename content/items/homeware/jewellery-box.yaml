name:
  it: Portagioie
  en: Jewellery box
synonyms:
  it: [portagioielli]
  en: [jewelry box, trinket box]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Controlla che sia vuoto.
        en: Check that it is empty.
      - oversize-to-centre
    basis:
      principle: no-separate-collection
