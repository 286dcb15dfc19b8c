name:
  it: Vasetto dello yogurt
  en: Yoghurt pot
synonyms:
  it: [barattolo dello yogurt]
  en: [yogurt cup, yogurt container]
keywords:
  it: [confezione dello yogurt, vasetto del budino]
  en: [yogurt tub, pudding cup]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps:
      - it: Svuota e stacca il coperchietto.
        en: Empty it and peel off the lid.
    basis:
      source: perseidi-blog
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: glass
    steps:
      - it: Svuota e stacca il coperchietto.
        en: Empty it and peel off the lid.
    basis:
      source: glass-campaign-2023
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper]
    streamId: paper
    steps: [empty-rinse]
    basis:
      principle: clean-paper
parts: [peel-off-foil-lid, food-card-sleeve]
