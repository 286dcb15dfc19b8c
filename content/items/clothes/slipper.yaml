name:
  it: Pantofole
  en: Slippers
synonyms:
  it: [ciabatte di stoffa, babbucce]
  en: [house shoes]
keywords:
  it: [ciavatte, pianelle]
  en: []
frequency: 2
cases:
  - when:
      it: Con normale usura
      en: With ordinary wear
    qualifiers: [intact]
    streamId: clothes
    steps: [tie-pair]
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
