name:
  it: Abiti usati
  en: Used clothes
synonyms:
  it: [vestiti, indumenti, abbigliamento]
  en: [clothes, clothing, garments]
keywords:
  it: [abiti, vestiti vecchi, vestiario, panni vecchi]
  en: [old clothes, apparel, second-hand clothes]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag, empty-pockets]
    basis:
      source: weekend-march-2026
warnings:
  - it: Se il cassonetto è pieno, non lasciare il sacchetto a terra.
    en: If the bin is full, do not leave the bag on the ground.
  - ruined-textile
