name:
  it: Pennello da cucina
  en: Pastry brush
synonyms:
  it: [pennello per dolci]
  en: [basting brush]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
