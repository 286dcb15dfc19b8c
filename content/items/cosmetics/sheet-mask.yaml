name:
  it: Maschera viso
  en: Sheet mask
synonyms:
  it: [maschera di bellezza]
  en: [beauty mask, facial mask]
keywords:
  it: [patch occhi, cerotti per punti neri]
  en: [under-eye patches, pore strips]
frequency: 2
cases:
  - streamId: residual
    steps: [never-flush]
    basis:
      principle: no-separate-collection
parts: [outer-plastic-pack]
