name:
  it: Tetra Pak
  en: Drink carton
synonyms:
  it: [tetrapak, cartone per bevande, brik]
  en: [Tetra Pak, beverage carton]
keywords:
  it: [tetrapack, brick, Tetra Brik, Elopak, contenitore in tetrapak, confezione Tetra Pak]
  en: [tetrapak, aseptic container, gable top carton]
frequency: 3
cases:
  - streamId: paper
    steps: [rinse-flatten-carton]
    basis:
      source: tetra-pak-2020
parts: [plastic-cap]
