name:
  it: Carta vetrata
  en: Sandpaper
synonyms:
  it: [carta abrasiva, tela smeriglio]
  en: [abrasive paper, emery cloth]
keywords:
  it: [cartavetro, carta smeriglio, nastro abrasivo]
  en: [sanding disc, sanding block, sanding belt]
frequency: 1
cases:
  - streamId: residual
    steps: [bag-against-dust]
    basis:
      principle: no-separate-collection
warnings: [not-paper]
