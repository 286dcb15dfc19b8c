name:
  it: Detersivo per piatti
  en: Washing-up liquid
synonyms:
  it: [sapone per piatti]
  en: [dish soap, dishwashing liquid]
keywords:
  it: [Svelto, Nelsen]
  en: [Fairy Liquid]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: perseidi-blog
warnings: [leftover-is-residual]
