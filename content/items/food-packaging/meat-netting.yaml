name:
  it: Rete dell'arrosto
  en: Meat netting
synonyms:
  it: [spago da cucina, rete elastica per salumi]
  en: [butcher’s twine, kitchen string]
keywords:
  it: [spago del salame]
  en: []
frequency: 2
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
