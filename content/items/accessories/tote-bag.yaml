name:
  it: Borsa di tela
  en: Tote bag
synonyms:
  it: [shopper di stoffa, borsa di cotone]
  en: [canvas bag, cloth bag]
keywords:
  it: [sacchetto di stoffa, sporta]
  en: [drawstring bag]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
