name:
  it: Strofinaccio
  en: Tea towel
synonyms:
  it: [canovaccio, asciugapiatti]
  en: [dish towel]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
warnings: [ruined-textile]
