name:
  it: Sacco a pelo
  en: Sleeping bag
synonyms:
  it: [sacco letto]
  en: [bedroll]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
warnings: [ruined-textile]
