name:
  it: Telo di plastica
  en: Plastic sheeting
synonyms:
  it: [telo copritutto, telone]
  en: [dust sheet, tarpaulin]
keywords:
  it: [telo da imbianchino, telo occhiellato, telo impermeabile]
  en: [tarp, drop cloth, vapour barrier]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [fold-up-and-tie]
    basis:
      principle: plastic-object
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [fold-up-and-tie]
    basis:
      principle: bulky-object
warnings: [not-packaging]
