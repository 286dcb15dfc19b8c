name:
  it: Cartone del latte
  en: Milk carton
synonyms:
  it: [Tetra Pak del latte, busta del latte]
  en: [long-life milk carton]
keywords:
  it: [brik della panna, confezione del latte, cartone del latte di soia, contenitore del latte]
  en: [cream carton, oat milk carton, soy milk carton]
frequency: 3
cases:
  - streamId: paper
    steps: [rinse-flatten-carton]
    basis:
      source: tetra-pak-2020
parts: [plastic-cap]
