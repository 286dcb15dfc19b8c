name:
  it: Colla stick
  en: Glue stick
synonyms:
  it: [colla per carta]
  en: [paper glue]
keywords:
  it: [Pritt, Coccoina]
  en: [Pritt]
frequency: 2
cases:
  - when:
      it: Con colla rimasta
      en: With glue left
    qualifiers: [full]
    streamId: residual
    steps:
      - it: Richiudi con il suo tappo.
        en: Put its cap back on.
    basis:
      principle: no-separate-collection
  - when:
      it: Tubetto vuoto
      en: Empty tube
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - it: Togli i resti di colla.
        en: Scrape out any glue.
    basis:
      principle: plastic-packaging
