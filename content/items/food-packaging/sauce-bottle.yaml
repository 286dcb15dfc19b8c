name:
  it: Flacone delle salse
  en: Sauce bottle
synonyms:
  it: [flacone del ketchup, flacone della maionese]
  en: [ketchup bottle, squeeze bottle]
keywords:
  it: [dosatore del miele, flacone del succo di limone]
  en: [mustard bottle, condiment bottle, salad dressing bottle]
frequency: 2
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: glass
    steps: [empty-uncap]
    basis:
      source: glass-campaign-2023
