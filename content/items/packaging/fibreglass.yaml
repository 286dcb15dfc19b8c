name:
  it: Vetroresina
  en: Moulded fibreglass
synonyms:
  it: [oggetti in vetroresina]
  en: [glass-reinforced plastic]
keywords:
  it: [fibra di carbonio]
  en: [GRP, carbon fibre]
frequency: 1
cases:
  - when:
      it: Non entra nel sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [wrap-sharp, check-centre]
    basis:
      principle: hard-plastic-object
  - when:
      it: Entra nel sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: plastic-object
warnings: [not-glass]
