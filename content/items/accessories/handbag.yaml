name:
  it: Borsa
  en: Handbag
synonyms:
  it: [borsetta, borsa di pelle]
  en: [purse, shoulder bag]
keywords:
  it: [borsello, tracolla, pochette, marsupio]
  en: [leather bag, clutch bag, bum bag, fanny pack]
frequency: 1
cases:
  - streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
