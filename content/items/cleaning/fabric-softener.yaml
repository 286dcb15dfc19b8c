name:
  it: Ammorbidente
  en: Fabric softener
synonyms:
  it: [flacone dell'ammorbidente]
  en: [fabric conditioner]
keywords:
  it: [profumatore per bucato]
  en: [scent booster]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      principle: plastic-packaging
warnings: [leftover-is-residual]
