name:
  it: Tovaglia di carta
  en: Paper tablecloth
synonyms:
  it: [tovaglietta di carta, tovaglia usa e getta]
  en: [paper placemat, disposable tablecloth]
keywords:
  it: [centrino di carta]
  en: [paper doily]
frequency: 2
cases:
  - when:
      it: Carta sporca di cibo
      en: Paper soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      principle: food-soiled-paper
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [clean]
    streamId: paper
    steps: [shake-out-crumbs]
    basis:
      principle: clean-paper
  - when:
      it: Plastificata o in TNT
      en: Plastic-coated or non-woven
    qualifiers: [coated, plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
