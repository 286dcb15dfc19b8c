name:
  it: Barattolo del caffè
  en: Coffee tin
synonyms:
  it: [latta del caffè]
  en: [coffee can]
keywords:
  it: [barattolo dell'orzo, barattolo Illy]
  en: [cocoa tin]
frequency: 2
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    keywords:
      it: [vasetto del caffè solubile]
      en: [instant coffee jar]
    streamId: glass
    steps: [empty-uncap]
    basis:
      source: glass-campaign-2023
