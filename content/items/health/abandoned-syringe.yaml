name:
  it: Siringa abbandonata in strada
  en: Syringe left in the street
synonyms:
  it: [siringa trovata per terra]
  en: [discarded needle, abandoned syringe]
keywords:
  it: [siringa al parco]
  en: [needle found in a park]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Non toccarla e segnala dove si trova.
        en: Do not touch it. Report where it is.
      - it: AMA le rimuove dal lunedì al sabato.
        en: AMA removes them from Monday to Saturday.
    basis:
      source: street-syringes-2021
