name:
  it: Cappello
  en: Hat
synonyms:
  it: [berretto, cappellino]
  en: [baseball cap, beanie]
keywords:
  it: [zuccotto di lana, coppola, basco, cappello di paglia, passamontagna, paraorecchie, copricapo]
  en: [beret, toque, straw hat, balaclava, earmuffs]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
