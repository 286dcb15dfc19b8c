name:
  it: Panno catturapolvere
  en: Dusting sheet
synonyms:
  it: [panno antipolvere, panno elettrostatico]
  en: [dry sweeping cloth, disposable mop pad]
keywords:
  it: [Swiffer]
  en: [Swiffer]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Piega con la polvere all'interno.
        en: Fold it with the dust inside.
    basis:
      principle: no-separate-collection
parts: [card-box]
warnings: [never-flush]
