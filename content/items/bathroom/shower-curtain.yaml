name:
  it: Tenda della doccia
  en: Shower curtain
synonyms:
  it: [tenda per vasca]
  en: [shower liner]
keywords:
  it: [anelli per tenda doccia]
  en: [shower curtain rings]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Togli gli anelli e fai asciugare.
        en: Take off the rings and let it dry.
    basis:
      principle: plastic-object
warnings: [not-packaging]
