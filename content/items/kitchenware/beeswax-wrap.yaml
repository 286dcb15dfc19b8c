name:
  it: Panno in cera d'api
  en: Beeswax wrap
synonyms:
  it: [involucro cerato riutilizzabile]
  en: [reusable food wrap]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
warnings: [compostable-is-organic]
