name:
  it: Maglietta
  en: T-shirt
synonyms:
  it: [t-shirt, maglia]
  en: [tee, tshirt]
keywords:
  it: [polo, canotta, top]
  en: [polo shirt, tank top]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
