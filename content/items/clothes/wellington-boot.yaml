name:
  it: Stivali di gomma
  en: Wellington boots
synonyms:
  it: [galosce, stivali da pioggia]
  en: [wellies, rubber boots, rain boots]
keywords:
  it: [calosce]
  en: [galoshes]
frequency: 1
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
warnings: [not-packaging]
