name:
  it: Piatto di carta
  en: Paper plate
synonyms:
  it: [piatto di cartone, piattino di carta]
  en: [cardboard plate, paper bowl]
keywords:
  it: [stoviglie di carta]
  en: []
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
      it: Carta oleata o plastificata
      en: Greaseproof or coated paper
    qualifiers: [coated]
    streamId: residual
    steps: [remove-food]
    basis:
      source: christmas-tips-2012
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
