name:
  it: Carta del burro
  en: Butter wrapper
synonyms:
  it: [incarto del burro]
  en: [butter paper]
keywords:
  it: [incarto del dado]
  en: [stock cube wrapper, margarine wrapper]
frequency: 2
cases:
  - streamId: residual
    steps: [remove-food, read-pack-label]
    basis:
      principle: unrecyclable-paper
