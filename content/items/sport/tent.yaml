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
  - when:
      it: Completa di paleria
      en: Complete with poles
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Chiudi teli e paleria nella sacca.
        en: Pack the fabric and poles in their bag.
    basis:
      principle: bulky-object
  - when:
      it: Solo un piccolo telo
      en: A small sheet only
    qualifiers: [small]
    streamId: residual
    steps: [fold-up-and-tie]
    basis:
      principle: no-separate-collection
