name:
  it: Porzionatore per gelato
  en: Ice cream scoop
synonyms:
  it: [pallinatore]
  en: [portion scoop]
keywords:
  it: [scavino]
  en: [melon baller]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
