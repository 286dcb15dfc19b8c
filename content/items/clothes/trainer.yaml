name:
  it: Scarpe da ginnastica
  en: Trainers
synonyms:
  it: [sneakers, scarpe da tennis, scarpe sportive]
  en: [sneakers, running shoes]
keywords:
  it: [scarpini, scarpe da corsa]
  en: [tennis shoes, athletic shoes, plimsolls]
frequency: 2
cases:
  - when:
      it: Senza luci
      en: Without lights
    streamId: clothes
    steps: [tie-pair]
    basis:
      source: weekend-march-2026
  - when:
      it: Con luci nella suola
      en: With lights in the sole
    qualifiers: [electric]
    keywords:
      it: [scarpe con le luci]
      en: [light-up shoes]
    streamId: electricals
    steps:
      - it: Non aprire la suola.
        en: Do not cut the sole open.
    basis:
      principle: electrical
warnings: [ruined-textile]
