name:
  it: Cappello
  en: Hat
synonyms:
  it: [berretto, cappellino]
  en: [baseball cap, beanie]
keywords:
  it: [zuccotto di lana, coppola, basco, cappello di paglia, passamontagna, paraorecchie]
  en: [beret, toque, straw hat, balaclava, earmuffs]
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
