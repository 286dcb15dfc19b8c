name:
  it: Pettine
  en: Comb
synonyms:
  it: [pettinino]
  en: [hair comb]
keywords:
  it: [pettine per pidocchi, pettinessa]
  en: [nit comb, afro pick]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
