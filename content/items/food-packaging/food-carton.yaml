name:
  it: Brik di legumi e sughi
  en: Food carton
synonyms:
  it: [Tetra Pak di legumi e sughi, brik della passata]
  en: [soup carton, passata carton]
keywords:
  it: [cartone del brodo, brik della besciamella]
  en: [broth carton, bean carton]
frequency: 2
cases:
  - streamId: paper
    steps: [rinse-flatten-carton]
    basis:
      source: tetra-pak-2020
parts: [plastic-cap]
