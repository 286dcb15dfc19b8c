name:
  it: Pallina dosatrice
  en: Dosing ball
synonyms:
  it: [misurino del detersivo, dosatore del detersivo]
  en: [detergent scoop]
frequency: 1
cases:
  - when:
      it: Oggetto a parte
      en: A separate object
    keywords:
      it: [palline per asciugatrice]
      en: [dryer balls]
    streamId: residual
    steps: [empty-rinse]
    basis:
      principle: plastic-object
  - when:
      it: È il tappo del flacone
      en: It is the bottle’s cap
    keywords:
      it: []
      en: [dosing cap]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
