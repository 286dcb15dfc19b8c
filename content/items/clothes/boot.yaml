name:
  it: Stivali
  en: Boots
synonyms:
  it: [stivaletti, scarponi]
  en: [ankle boots]
keywords:
  it: [anfibi, scarponcini, doposci, scarpe antinfortunistiche]
  en: [hiking boots, winter boots, work boots]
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
