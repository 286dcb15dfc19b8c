name:
  it: Bottiglia del latte
  en: Milk bottle
synonyms:
  it: [bottiglia del latte fresco]
  en: [milk jug]
keywords:
  it: [bottiglietta dello yogurt da bere, Actimel]
  en: [yoghurt drink bottle, creamer bottle]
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
