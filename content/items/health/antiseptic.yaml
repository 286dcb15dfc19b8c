name:
  it: Disinfettante per ferite
  en: Antiseptic
synonyms:
  it: [disinfettante, antisettico]
  en: [wound disinfectant]
keywords:
  it: [acqua ossigenata, tintura di iodio, mercurocromo, Betadine, clorexidina]
  en: [hydrogen peroxide, iodine, mercurochrome, chlorhexidine]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: medicines
    steps: [keep-closed]
    basis:
      principle: medicines
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [only-if-empty, remove-cap]
    basis:
      principle: glass-packaging
