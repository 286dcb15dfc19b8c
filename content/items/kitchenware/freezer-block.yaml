name:
  it: Mattonella refrigerante
  en: Freezer block
synonyms:
  it: [siberino, ghiaccio sintetico]
  en: [ice pack, freezer pack]
keywords:
  it: [piastra eutettica, ghiaccetto per borsa frigo]
  en: [gel pack, cooler brick]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Non aprirla e non versare il liquido.
        en: Do not open it or pour out the liquid.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
