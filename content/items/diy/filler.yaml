name:
  it: Stucco
  en: Filler
synonyms:
  it: [stucco in pasta, stucco per legno]
  en: [putty, spackle]
keywords:
  it: [stucco per vetri]
  en: [wood filler, Polyfilla, joint compound, drywall mud]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
  - when:
      it: Da muro, in polvere
      en: Powdered wall filler
    keywords:
      it: [stucco in polvere, rasante]
      en: [powder filler]
    streamId: rubble
    steps: [bag-against-dust]
    basis:
      principle: rubble
