name:
  it: Brik del succo
  en: Juice carton
synonyms:
  it: [Tetra Pak di succhi, cartone del succo di frutta]
  en: [juice box]
keywords:
  it: [brick del tè freddo]
  en: [drink box]
frequency: 3
cases:
  - streamId: paper
    steps: [rinse-flatten-carton]
    basis:
      source: tetra-pak-2020
parts: [plastic-cap]
