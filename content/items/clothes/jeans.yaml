name:
  it: Jeans
  en: Jeans
synonyms:
  it: [blue jeans]
  en: [denim]
keywords:
  it: [salopette]
  en: [dungarees]
frequency: 2
cases:
  - streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
