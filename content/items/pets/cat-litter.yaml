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
    steps: [close-in-bag]
    basis:
      source: cat-litter-2017
warnings: [never-drain]
