name:
  it: Filtro di carta del caffè
  en: Paper coffee filter
synonyms:
  it: [filtro del caffè americano]
  en: [coffee filter]
keywords:
  it: [filtro del caffè, carta filtro]
  en: [filter paper]
frequency: 2
cases:
  - streamId: organic
    steps:
      - drain
      - it: Lascia pure i fondi dentro.
        en: Leave the grounds inside.
    basis:
      principle: food-soiled-paper
