name:
  it: Fiori finti
  en: Artificial flowers
synonyms:
  it: [fiori artificiali, pianta finta]
  en: [fake flowers, artificial plant]
keywords:
  it: [fiori di plastica, fiori di stoffa]
  en: [plastic flowers, silk flowers, fake plant]
frequency: 1
cases:
  - when:
      it: Entrano in un sacchetto
      en: Small enough for a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: Pianta grande
      en: Large plant
    qualifiers: [large]
    streamId: bulky
    steps: [dismantle-furniture]
    basis:
      principle: hard-plastic-object
