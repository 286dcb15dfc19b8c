name:
  it: Tappezzeria
  en: Upholstery fabric
synonyms:
  it: [fodera del divano, copridivano]
  en: [upholstery, sofa cover, slipcover]
keywords:
  it: [fodera, copricuscino, coprisedia, copripoltrona]
  en: [cushion cover, chair cover]
frequency: 1
cases:
  - streamId: clothes
    steps:
      - it: Togli imbottitura, chiodi e graffette.
        en: Remove padding, tacks and staples.
      - clean-dry-bag
    basis:
      source: weekend-february-2026
warnings: [ruined-textile]
