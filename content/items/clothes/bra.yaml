name:
  it: Reggiseno
  en: Bra
synonyms:
  it: [reggipetto]
  en: [brassiere]
keywords:
  it: [corsetto, guaina modellante]
  en: [corset, shapewear, sports bra]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
