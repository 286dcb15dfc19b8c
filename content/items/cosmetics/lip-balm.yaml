name:
  it: Burrocacao
  en: Lip balm
synonyms:
  it: [stick di burrocacao, balsamo labbra]
  en: [lip salve, chapstick]
keywords:
  it: [burro di cacao, Labello]
  en: []
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      source: corepla-2019
warnings: [leftover-is-residual]
