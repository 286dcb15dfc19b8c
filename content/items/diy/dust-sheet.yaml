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
  - streamId: residual
    steps: [fold-and-tie]
    basis:
      principle: plastic-object
warnings: [not-packaging, bulky-if-oversized]
