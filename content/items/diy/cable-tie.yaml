name:
  it: Fascetta da elettricista
  en: Cable tie
synonyms:
  it: [fascetta stringicavo]
  en: [zip tie]
keywords:
  it: [fascetta, fermacavi]
  en: [cable clip]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Taglia gli anelli chiusi.
        en: Cut open any closed loops.
    basis:
      principle: plastic-object
warnings: [not-packaging]
