name:
  it: Vassoio della pasticceria
  en: Pastry tray
synonyms:
  it: [vassoio di cartone, sottotorta]
  en: [cake board, cardboard tray]
keywords:
  it: [cabaret delle paste, guantiera]
  en: [cake base]
frequency: 2
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [clean]
    streamId: paper
    steps: [remove-food]
    basis:
      principle: clean-paper
  - when:
      it: Dorato o plastificato
      en: Gold or plastic-coated
    qualifiers: [coated]
    keywords:
      it: [vassoio dorato]
      en: [gold cake board]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: unrecyclable-paper
  - when:
      it: Carta sporca di cibo
      en: Paper soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
