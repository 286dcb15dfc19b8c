name:
  it: Airbag
  en: Airbag
synonyms:
  it: [gilet airbag]
  en: [airbag vest]
keywords:
  it: [pretensionatore]
  en: [seat belt pretensioner]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: "Non smontare: ha una carica esplosiva."
        en: "Do not open it: it has an explosive charge."
    basis:
      principle: no-known-route
