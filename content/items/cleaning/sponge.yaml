name:
  it: Spugna
  en: Sponge
synonyms:
  it: [spugna per i piatti, spugnetta]
  en: [kitchen sponge, dish sponge]
keywords:
  it: [spugna abrasiva, gomma magica, spugna sintetica]
  en: [scouring pad, scourer, magic eraser]
frequency: 3
cases:
  - streamId: residual
    steps: [wring-out]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
