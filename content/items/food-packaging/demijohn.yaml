name:
  it: Damigiana
  en: Demijohn
synonyms:
  it: [dama di vetro]
  en: [carboy]
keywords:
  it: []
  en: [glass wine jug]
frequency: 1
cases:
  - when:
      it: Entra nella campana
      en: Fits the glass bell
    qualifiers: [small]
    streamId: glass
    steps:
      - it: Svuota e togli il rivestimento.
        en: Empty it and take off the casing.
    basis:
      source: ama-glass
  - when:
      it: Non entra nella campana
      en: Too big for the bell
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Svuotala e non romperla.
        en: Empty it and do not break it.
      - check-centre
    basis:
      principle: bulky-object
