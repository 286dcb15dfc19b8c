name:
  it: Tuta da ginnastica
  en: Tracksuit
synonyms:
  it: [tuta, abbigliamento sportivo]
  en: [sportswear, activewear]
keywords:
  it: [maglia da calcio, maglia termica, kimono]
  en: [sweatpants, sports jersey, gym clothes]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
