name:
  it: Tappetino da forno in silicone
  en: Silicone baking mat
synonyms:
  it: [foglio da forno riutilizzabile]
  en: [reusable baking liner]
keywords:
  it: [coperchio di silicone]
  en: [Silpat, silicone lid]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
