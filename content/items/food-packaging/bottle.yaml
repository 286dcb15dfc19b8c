name:
  it: Bottiglia
  en: Bottle
synonyms:
  it: [bottiglia per bevande]
  en: [drinks bottle]
keywords:
  it: [contenitore per bevande]
  en: [beverage container]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: ama-packaging
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: glass
    steps: [empty-uncap]
    basis:
      source: glass-campaign-2023
  - when:
      it: Di ceramica o cristallo
      en: Ceramic or crystal
    qualifiers: [ceramic, crystal]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [compostable-is-organic]
