name:
  it: Panno in cera d'api
  en: Beeswax wrap
synonyms:
  it: [involucro cerato riutilizzabile]
  en: [reusable food wrap]
frequency: 1
cases:
  - when:
      it: Senza marchio compostabile
      en: No compostable mark
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
