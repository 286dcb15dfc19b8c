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
      principle: no-separate-collection
  - when:
      it: Pianta grande
      en: Large plant
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Togli la pianta dal vaso.
        en: Take the plant out of its pot.
    basis:
      principle: hard-plastic-object
