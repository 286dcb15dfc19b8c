name:
  it: Caffettiera a stantuffo
  en: Cafetière
synonyms:
  it: [french press]
  en: [French press]
keywords:
  it: [caraffa del caffè americano]
  en: [coffee carafe, coffee plunger]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
