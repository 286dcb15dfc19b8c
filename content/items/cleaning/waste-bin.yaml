name:
  it: Pattumiera
  en: Waste bin
synonyms:
  it: [secchio dell'immondizia]
  en: [rubbish bin, kitchen bin]
keywords:
  it: [cestino gettacarte, secchio della monnezza, cestino, bidone]
  en: [wastebasket]
frequency: 1
cases:
  - when:
      it: Di plastica, piccola
      en: Plastic, small
    qualifiers: [plastic, small]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Grande o di metallo
      en: Large or metal
    qualifiers: [large, metal]
    keywords:
      it: [bidone della spazzatura]
      en: [trash can, garbage can, dustbin]
    streamId: bulky
    steps: [empty]
    basis:
      principle: bulky-object
  - when:
      it: Con sensore
      en: With a sensor
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings:
  - it: Se è un contenitore fornito da AMA, chiedi prima al numero 800 867 035.
    en: If AMA supplied the bin, ask first on 800 867 035.
