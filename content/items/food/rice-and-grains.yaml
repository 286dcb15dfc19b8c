name:
  it: Riso e cereali
  en: Rice and grains
synonyms:
  it: [riso, cereali]
  en: [rice, grains]
keywords:
  it: [risotto, farro, orzo, cous cous, polenta, avena, muesli, corn flakes]
  en: [cereal, oats, oatmeal, porridge, couscous, quinoa, granola]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      source: ama-organic
