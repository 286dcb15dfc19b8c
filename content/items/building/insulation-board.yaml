name:
  it: Pannello isolante
  en: Insulation board
synonyms:
  it: [pannello per cappotto termico]
  en: [rigid foam insulation]
keywords:
  it: [polistirene estruso, XPS, pannello fonoassorbente, polistirolo edile]
  en: [XPS, acoustic panel]
frequency: 1
cases:
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    streamId: bulky
    steps: [tie-in-bundles, check-centre]
    basis:
      principle: bulky-object
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    keywords:
      it: [cornici in polistirolo]
      en: [polystyrene coving]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: plastic-object
warnings: [not-packaging]
