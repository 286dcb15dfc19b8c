name:
  it: Fiori
  en: Flowers
synonyms:
  it: [fiori recisi, mazzo di fiori, fiori secchi]
  en: [cut flowers, bouquet, dried flowers]
keywords:
  it: [fiori appassiti, rose, mimosa, petali, crisantemi, tulipani, girasoli]
  en: [dead flowers, roses, petals, tulips]
frequency: 2
cases:
  - streamId: organic
    steps:
      - it: Togli involucro, nastri e fil di ferro.
        en: Take off wrapping, ribbons and wire.
    basis:
      source: ama-organic
parts: [plastic-film]
