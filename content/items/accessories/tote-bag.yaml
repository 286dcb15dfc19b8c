name:
  it: Borsa di tela
  en: Tote bag
synonyms:
  it: [shopper di stoffa, borsa di cotone]
  en: [canvas bag, cloth bag]
keywords:
  it: [sacchetto di stoffa, sporta]
  en: [drawstring bag]
frequency: 1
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
