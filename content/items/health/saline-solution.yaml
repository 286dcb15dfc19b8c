name:
  it: Soluzione fisiologica
  en: Saline solution
synonyms:
  it: [fisiologica, soluzione salina]
  en: [saline]
keywords:
  it: [lavaggi nasali]
  en: [nasal rinse]
frequency: 2
cases:
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: medicines
    steps: [keep-closed]
    basis:
      principle: medicines
