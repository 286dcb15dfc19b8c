name:
  it: Confezione delle uova
  en: Egg box
synonyms:
  it: [cartone delle uova, portauova]
  en: [egg carton, egg tray]
keywords:
  it: [contenitore delle uova, scatola delle uova]
  en: []
frequency: 3
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper, clean]
    streamId: paper
    steps: [flatten]
    basis:
      source: paginebianche-guide
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic, polystyrene]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Carta sporca di cibo
      en: Paper soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
