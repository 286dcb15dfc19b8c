name:
  it: Lavagna
  en: Whiteboard
synonyms:
  it: [bacheca, lavagna magnetica]
  en: [noticeboard, blackboard]
keywords:
  it: [bacheca di sughero]
  en: [cork board, bulletin board, chalkboard, flip chart]
frequency: 1
cases:
  - when:
      it: Da parete
      en: Wall size
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Togli puntine e calamite.
        en: Take off pins and magnets.
    basis:
      principle: bulky-object
  - when:
      it: Entra in un sacchetto
      en: Small enough for a bin bag
    qualifiers: [small]
    keywords:
      it: [lavagnetta]
      en: [memo board]
    streamId: residual
    steps:
      - it: Togli puntine e calamite.
        en: Take off pins and magnets.
    basis:
      principle: no-separate-collection
  - when:
      it: Elettronica
      en: Electronic
    qualifiers: [electric]
    keywords:
      it: [lavagna LCD, LIM]
      en: [LCD writing tablet, interactive whiteboard]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
