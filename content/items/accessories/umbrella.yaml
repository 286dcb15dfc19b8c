name:
  it: Ombrello
  en: Umbrella
synonyms:
  it: [ombrellino, parapioggia]
  en: [brolly]
frequency: 2
cases:
  - when:
      it: Piccolo o pieghevole
      en: Small or folding
    qualifiers: [small]
    keywords:
      it: [ombrello pieghevole]
      en: [folding umbrella]
    streamId: residual
    steps:
      - it: Chiudi e lega le stecche.
        en: Close it and tie the ribs.
    basis:
      principle: no-separate-collection
  - when:
      it: Lungo, con asta rigida
      en: Long, with a rigid shaft
    qualifiers: [large]
    keywords:
      it: [ombrello lungo]
      en: [golf umbrella]
    streamId: bulky
    steps:
      - it: Chiudi e lega le stecche.
        en: Close it and tie the ribs.
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
