name:
  it: Pannello isolante
  en: Insulation board
synonyms:
  it: [pannello per cappotto termico]
  en: [rigid foam insulation]
keywords:
  it: [polistirene estruso, XPS, cornici in polistirolo, pannello fonoassorbente]
  en: [XPS, polystyrene coving, acoustic panel]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: plastic-object
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [tie-in-bundles, check-centre]
    basis:
      principle: bulky-object
warnings: [not-packaging]
