name:
  it: Tappetino da yoga
  en: Yoga mat
synonyms:
  it: [tappetino da palestra, stuoino]
  en: [exercise mat, camping mat]
keywords:
  it: [mattoncino yoga, rullo per pilates]
  en: [yoga block, foam roller]
frequency: 1
cases:
  - streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: plastic-object
warnings: [not-packaging]
