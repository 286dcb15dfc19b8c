name:
  it: Sacchetto dell'aspirapolvere
  en: Vacuum cleaner bag
synonyms:
  it: [sacco per aspirapolvere]
  en: [vacuum bag, hoover bag]
keywords:
  it: [sacchetto del Folletto, filtro dell'aspirapolvere, filtro HEPA]
  en: [vacuum filter, HEPA filter]
frequency: 2
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [not-paper]
