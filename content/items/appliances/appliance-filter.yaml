name:
  it: Filtro della cappa
  en: Cooker hood filter
synonyms:
  it: [filtro antigrasso]
  en: [grease filter]
keywords:
  it: [filtro del condizionatore, filtro ai carboni attivi, carbone attivo]
  en: [air conditioner filter, furnace filter, charcoal filter, humidifier filter]
frequency: 2
cases:
  - when:
      it: In tessuto, carta o carbone
      en: Fabric, paper or charcoal
    qualifiers: [fabric, paper]
    streamId: residual
    steps:
      - it: Chiudilo in un sacchetto.
        en: Seal it in a bag.
    basis:
      principle: no-separate-collection
  - when:
      it: In metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps:
      - it: Togli il grasso in eccesso.
        en: Wipe off excess grease.
    basis:
      principle: wood-metal-object
