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
  - when:
      it: Con normale usura
      en: With ordinary wear
    qualifiers: [intact]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: A pezzi o con muffa
      en: Falling apart or mouldy
    qualifiers: [broken, dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
