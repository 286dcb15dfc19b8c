name:
  it: Fazzoletto di stoffa
  en: Handkerchief
synonyms:
  it: [fazzoletto di cotone]
  en: [hanky, pocket square]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
warnings: [ruined-textile]
