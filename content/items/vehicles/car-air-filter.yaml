name:
  it: Filtro dell'aria dell'auto
  en: Car air filter
synonyms:
  it: [filtro abitacolo, filtro antipolline]
  en: [cabin filter]
keywords:
  it: []
  en: [engine air filter, pollen filter]
frequency: 1
cases:
  - streamId: residual
    steps: [bag-against-dust, ask-garage]
    basis:
      principle: no-separate-collection
