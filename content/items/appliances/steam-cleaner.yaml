name:
  it: Pulitore a vapore
  en: Steam cleaner
synonyms:
  it: [scopa a vapore, lavapavimenti elettrica]
  en: [steam mop, carpet cleaner machine]
keywords:
  it: [Vaporetto, lavamoquette, lavavetri elettrico]
  en: [carpet shampooer, window vac]
frequency: 1
cases:
  - streamId: electricals
    steps: [drain-water, unplug-wind-cable]
    basis:
      source: weekend-february-2026
