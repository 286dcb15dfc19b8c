name:
  it: Barattolino delle spezie
  en: Spice jar
synonyms:
  it: [vasetto delle spezie]
  en: [spice bottle]
keywords:
  it: []
  en: [herb jar, spice container]
frequency: 2
cases:
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: glass
    steps: [empty-uncap]
    basis:
      source: glass-campaign-2023
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
parts: [plastic-cap]
