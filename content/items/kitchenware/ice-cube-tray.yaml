name:
  it: Vaschetta del ghiaccio
  en: Ice cube tray
synonyms:
  it: [stampo per cubetti, stampo per ghiaccioli]
  en: [ice mould, popsicle mold]
frequency: 1
cases:
  - streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
warnings: [not-packaging]
