name:
  it: Elmetto da cantiere
  en: Hard hat
synonyms:
  it: [caschetto da lavoro]
  en: [safety helmet]
keywords:
  it: [occhiali protettivi, cuffie antirumore, visiera da lavoro]
  en: [safety goggles, safety glasses, ear defenders]
frequency: 1
cases:
  - streamId: residual
    steps: [check-no-battery]
    basis:
      principle: plastic-object
warnings: [not-packaging]
