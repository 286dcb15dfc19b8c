name:
  it: Torsolo di mela
  en: Apple core
synonyms:
  it: [torsolo, buccia di mela]
  en: [apple peel, pear core]
keywords:
  it: [mela, pera, torzolo]
  en: [apple, pear]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-stickers-ties]
    basis:
      source: ama-organic
