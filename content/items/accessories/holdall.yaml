name:
  it: Borsone
  en: Holdall
synonyms:
  it: [borsa da viaggio, borsa da palestra]
  en: [duffel bag, gym bag, travel bag]
keywords:
  it: [sacca sportiva]
  en: [sports bag]
frequency: 1
cases:
  - streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
