name:
  it: Bucce di agrumi
  en: Citrus peel
synonyms:
  it: [buccia d'arancia, scorza di limone]
  en: [orange peel, lemon rind]
keywords:
  it: [agrumi, arancia, limone, mandarino, clementine, pompelmo, polpa della spremuta, cedro]
  en: [citrus, orange, lemon, lime, tangerine, grapefruit, juice pulp]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-stickers-ties]
    basis:
      source: ama-organic
