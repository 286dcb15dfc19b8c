name:
  it: Liquido per lenti a contatto
  en: Contact lens solution
synonyms:
  it: [soluzione per lenti]
  en: [lens solution bottle]
keywords:
  it: [blister delle lenti a contatto]
  en: [contact lens blister]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
parts: [card-box]
warnings: [leftover-is-residual]
