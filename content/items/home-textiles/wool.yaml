name:
  it: Lana
  en: Wool
synonyms:
  it: [gomitolo, filato]
  en: [yarn, knitting wool]
keywords:
  it: [matassa, cashmere, filo di lana]
  en: [skein, cashmere]
frequency: 1
cases:
  - streamId: clothes
    steps: [donate, clean-dry-bag]
    basis:
      principle: textiles
warnings: [ruined-textile]
