name:
  it: Ferro da stiro
  en: Clothes iron
synonyms:
  it: [ferro a vapore, stiratrice verticale]
  en: [steam iron, garment steamer]
keywords:
  it: [Vaporella, Stirella, ferro con caldaia, pressa da stiro, stirapantaloni]
  en: [iron, trouser press, steam generator]
frequency: 1
cases:
  - streamId: electricals
    steps: [cool, drain-water, unplug-wind-cable]
    basis:
      source: weekend-february-2026
