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
  - when:
      it: Con normale usura
      en: With ordinary wear
    qualifiers: [intact]
    streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: A pezzi o con muffa
      en: Falling apart or mouldy
    qualifiers: [broken, dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
