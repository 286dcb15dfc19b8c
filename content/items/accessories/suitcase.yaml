name:
  it: Valigia
  en: Suitcase
synonyms:
  it: [trolley, bagaglio]
  en: [luggage, wheeled suitcase]
keywords:
  it: [valigia rigida]
  en: [baggage]
frequency: 1
cases:
  - when:
      it: Grande
      en: Large
    qualifiers: [large]
    keywords:
      it: [valigie grandi]
      en: []
    streamId: bulky
    steps: [empty-pockets, donate]
    basis:
      source: weekend-april-2024
  - when:
      it: Da cabina
      en: Cabin size
    qualifiers: [small]
    keywords:
      it: [bagaglio a mano]
      en: [carry-on, cabin bag]
    streamId: bulky
    steps: [empty-pockets, donate]
    basis:
      principle: bulky-object
warnings:
  - it: "Togli power bank e localizzatori: contengono batterie."
    en: "Take out power banks and trackers: they hold batteries."
