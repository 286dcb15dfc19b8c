name:
  it: Sacchetto del pane
  en: Bread bag
synonyms:
  it: [busta del pane, carta del pane]
  en: [bakery bag]
keywords:
  it: [sacchetto del fornaio, sacchetto del cornetto]
  en: [baguette bag]
frequency: 3
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper, clean]
    streamId: paper
    steps:
      - shake-out-crumbs
      - it: Se ha una finestra di plastica, staccala.
        en: If it has a plastic window, pull it off.
    basis:
      principle: clean-paper
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    keywords:
      it: [busta del pancarrè]
      en: [sliced bread bag]
    streamId: plastic-metal
    steps: [shake-out-crumbs]
    basis:
      source: ama-packaging
  - when:
      it: Carta sporca di cibo
      en: Paper soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
