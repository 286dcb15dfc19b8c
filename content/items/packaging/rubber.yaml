name:
  it: Gomma
  en: Rubber
synonyms:
  it: [oggetti di gomma, caucciù]
  en: [rubber objects, latex]
keywords:
  it: [lattice, neoprene, oggetti di silicone]
  en: [neoprene, silicone objects]
frequency: 2
cases:
  - when:
      it: Entra nel sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [remove-other-materials]
    basis:
      principle: no-separate-collection
  - when:
      it: Non entra nel sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [remove-other-materials, check-centre]
    basis:
      principle: bulky-object
warnings: [not-packaging]
