name:
  it: Adesivo
  en: Sticker
synonyms:
  it: [carta adesiva]
  en: [adhesive label]
keywords:
  it: [sticker, decalcomania, carta siliconata, retro degli adesivi]
  en: [decal, sticker backing, contact paper, address label]
frequency: 2
cases:
  - streamId: residual
    steps: [not-paper]
    basis:
      principle: no-separate-collection
