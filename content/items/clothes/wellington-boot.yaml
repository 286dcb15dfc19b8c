name:
  it: Stivali di gomma
  en: Wellington boots
synonyms:
  it: [galosce, stivali da pioggia]
  en: [wellies, rubber boots, rain boots]
keywords:
  it: [calosce]
  en: [galoshes]
frequency: 1
cases:
  - streamId: clothes
    steps: [tie-pair]
    basis:
      source: weekend-march-2026
warnings: [not-packaging, ruined-textile]
