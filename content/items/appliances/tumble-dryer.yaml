name:
  it: Asciugatrice
  en: Tumble dryer
synonyms:
  it: [asciugabiancheria]
  en: [clothes dryer]
keywords:
  it: []
  en: [dryer, spin dryer]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Svuota la tanica e il filtro.
        en: Empty the water tank and the filter.
      - tape-doors
      - appliance-take-back
    homePickup: true
    basis:
      principle: electrical
warnings: [refrigerant-pipes]
