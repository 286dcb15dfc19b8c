name:
  it: Cartone del vino
  en: Wine carton
synonyms:
  it: [Tetra Pak del vino]
  en: [wine Tetra Pak]
keywords:
  it: [Tavernello]
  en: []
frequency: 2
cases:
  - streamId: paper
    steps: [rinse-flatten-carton]
    basis:
      source: tetra-pak-2020
parts: [plastic-cap]
