name:
  it: Lettiera per gatti
  en: Cat litter
synonyms:
  it: [lettiera, sabbietta, sabbia del gatto]
  en: [kitty litter, clumping litter]
keywords:
  it: [lettiera minerale, lettiera al silicio, bentonite]
  en: [clay litter, silica litter, crystal litter]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Chiudila in un sacchetto robusto.
        en: Tie it up in a strong bag.
    basis:
      source: cat-litter-2017
warnings: [never-drain]
