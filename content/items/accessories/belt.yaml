name:
  it: Cintura
  en: Belt
synonyms:
  it: [cinta, cintura di cuoio]
  en: [leather belt]
keywords:
  it: [bretelle]
  en: [suspenders, trouser braces]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
warnings: [ruined-textile]
