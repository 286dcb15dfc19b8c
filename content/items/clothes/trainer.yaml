name:
  it: Scarpe da ginnastica
  en: Trainers
synonyms:
  it: [sneakers, scarpe da tennis, scarpe sportive]
  en: [sneakers, running shoes]
keywords:
  it: [scarpini, scarpe da corsa]
  en: [tennis shoes, athletic shoes, plimsolls]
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
  - when:
      it: Con luci nella suola
      en: With lights in the sole
    qualifiers: [electric]
    keywords:
      it: [scarpe con le luci]
      en: [light-up shoes]
    streamId: electricals
    steps:
      - it: Non aprire la suola.
        en: Do not cut the sole open.
    basis:
      principle: electrical
