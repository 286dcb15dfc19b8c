name:
  it: Flacone dello shampoo
  en: Shampoo bottle
synonyms:
  it: [shampoo, bottiglia dello shampoo]
  en: [shampoo]
keywords:
  it: [balsamo, balsamo per capelli, maschera per capelli]
  en: [conditioner, conditioner bottle, hair mask]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      principle: plastic-packaging
warnings: [leftover-is-residual]
