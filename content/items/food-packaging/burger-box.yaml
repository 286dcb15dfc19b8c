name:
  it: Scatola dell'hamburger
  en: Burger box
synonyms:
  it: [scatola del fast food, cartoccio dei fritti]
  en: [fast food box, chip cone]
keywords:
  it: [porta patatine, secchiello dei pop corn, Happy Meal]
  en: [french fry carton, popcorn tub, noodle box]
frequency: 2
cases:
  - when:
      it: Carta sporca di cibo
      en: Paper soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [clean]
    streamId: paper
    steps: [remove-food]
    basis:
      source: paper-campaign-2024
warnings: [coated-is-residual]
