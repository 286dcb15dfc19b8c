name:
  it: Ciglia finte
  en: False eyelashes
synonyms:
  it: [extension ciglia]
  en: [fake lashes, lash extensions]
frequency: 1
cases:
  - streamId: residual
    steps: [never-flush]
    basis:
      principle: no-separate-collection
parts: [outer-plastic-pack]
