name:
  it: Biscottiera
  en: Cookie jar
synonyms:
  it: [barattolo di ceramica da cucina]
  en: [ceramic storage jar]
keywords:
  it: [portamestoli]
  en: [utensil holder]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
