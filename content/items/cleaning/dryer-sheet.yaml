name:
  it: Foglietto acchiappacolore
  en: Colour catcher sheet
synonyms:
  it: [acchiappacolore, catturacolore]
  en: [color catcher]
keywords:
  it: [foglietti per asciugatrice]
  en: [dryer sheet, fabric softener sheet]
frequency: 3
cases:
  - streamId: residual
    steps: [not-paper]
    basis:
      principle: no-separate-collection
parts: [card-box]
