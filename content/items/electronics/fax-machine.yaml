name:
  it: Fax
  en: Fax machine
synonyms:
  it: [telefax]
  en: [fax]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-cartridges, erase-data]
    basis:
      principle: electrical
parts: [toner]
