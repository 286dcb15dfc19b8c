name:
  it: Spugnetta da trucco
  en: Make-up sponge
synonyms:
  it: [spugnetta per fondotinta]
  en: [cosmetic sponge]
keywords:
  it: [beauty blender, piumino da cipria]
  en: [beauty blender, powder puff]
frequency: 2
cases:
  - streamId: residual
    steps: [wring-out]
    basis:
      principle: no-separate-collection
