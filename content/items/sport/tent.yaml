name:
  it: Tenda da campeggio
  en: Tent
synonyms:
  it: [tenda canadese, tenda a igloo]
  en: [camping tent]
keywords:
  it: [picchetti, paleria, attrezzatura da campeggio]
  en: [tent poles, tent pegs, camping gear]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Chiudi teli e paleria nella sacca.
        en: Pack the fabric and poles in their bag.
    basis:
      principle: bulky-object
