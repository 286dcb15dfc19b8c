name:
  it: Vassoio della pasticceria
  en: Pastry tray
synonyms:
  it: [vassoio di cartone]
  en: [cardboard tray]
keywords:
  it: [cabaret delle paste, guantiera]
  en: []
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
      it: [vassoio dorato, sottotorta]
      en: [gold cake board, cake board, cake base]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Carta sporca di cibo
      en: Paper soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
