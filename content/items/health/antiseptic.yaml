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
      it: Contenitore di plastica vuoto
      en: Empty plastic container
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Contenitore di vetro vuoto
      en: Empty glass container
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
