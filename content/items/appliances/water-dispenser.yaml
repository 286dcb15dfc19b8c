name:
  it: Depuratore d'acqua elettrico
  en: Water dispenser
synonyms:
  it: [erogatore d'acqua]
  en: [water cooler]
keywords:
  it: [addolcitore, depuratore, impianto a osmosi, refrigeratore, spillatore elettrico]
  en: [water softener, water purifier, reverse osmosis unit]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - drain-water
      - it: Togli i filtri.
        en: Take out the filters.
      - appliance-take-back
    basis:
      principle: electrical
warnings: [refrigerant-pipes]
