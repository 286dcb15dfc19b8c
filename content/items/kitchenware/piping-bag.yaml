name:
  it: Sac à poche
  en: Piping bag
synonyms:
  it: [tasca da pasticciere]
  en: [pastry bag, icing bag]
keywords:
  it: [beccucci per dolci]
  en: [piping nozzle]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
