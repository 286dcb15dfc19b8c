name:
  it: Guanti
  en: Gloves
synonyms:
  it: [guanti di lana, guanti di pelle]
  en: [winter gloves, mittens]
keywords:
  it: [muffole, guanti da sci]
  en: [leather gloves, woollen gloves]
frequency: 1
cases:
  - streamId: clothes
    steps: [tie-pair]
    basis:
      source: weekend-march-2026
warnings:
  - it: I guanti monouso e quelli di gomma vanno nell'indifferenziato.
    en: Disposable and rubber gloves are residual waste.
