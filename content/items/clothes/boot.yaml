name:
  it: Stivali
  en: Boots
synonyms:
  it: [stivaletti, scarponi]
  en: [ankle boots]
keywords:
  it: [anfibi, scarponcini, doposci, scarpe antinfortunistiche, Moon Boot]
  en: [hiking boots, winter boots, work boots]
frequency: 1
cases:
  - streamId: clothes
    steps: [tie-pair]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
