name:
  it: Garze e bende
  en: Bandages and gauze
synonyms:
  it: [garza, benda, medicazione]
  en: [bandage, gauze, wound dressing]
keywords:
  it: [garze sterili, benda elastica, fasciatura, rete tubolare, laccio emostatico]
  en: [elastic bandage, tensor bandage, sterile pad, tourniquet]
frequency: 2
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [not-a-medicine]
