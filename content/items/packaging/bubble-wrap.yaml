name:
  it: Pluriball
  en: Bubble wrap
synonyms:
  it: [plastica a bolle, millebolle]
  en: [bubble packaging]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [roll-up-tightly]
    basis:
      principle: plastic-packaging
