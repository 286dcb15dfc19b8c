name:
  it: Reggiseno
  en: Bra
synonyms:
  it: [reggipetto]
  en: [brassiere]
keywords:
  it: [corsetto, guaina modellante]
  en: [corset, shapewear, sports bra]
frequency: 2
cases:
  - when:
      it: Con normale usura
      en: With ordinary wear
    qualifiers: [intact]
    streamId: clothes
    steps: [clean-dry-bag]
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
