name:
  it: Sali da bagno
  en: Bath salts
synonyms:
  it: [sali per pediluvio]
  en: [Epsom salts]
keywords:
  it: [bomba da bagno, perle da bagno]
  en: [bath bomb, bath beads]
frequency: 1
cases:
  - when:
      it: Prodotto avanzato
      en: Leftover product
    qualifiers: [full]
    streamId: residual
    steps: [remove-packaging]
    basis:
      principle: no-separate-collection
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
