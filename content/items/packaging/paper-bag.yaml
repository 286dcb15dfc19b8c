name:
  it: Sacchetto di carta
  en: Paper bag
synonyms:
  it: [borsa di carta, shopper di carta]
  en: [paper carrier bag, brown bag]
keywords:
  it: [busta di carta del negozio, sacco di carta]
  en: [kraft bag, paper lunch bag]
frequency: 3
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [clean]
    streamId: paper
    steps:
      - it: Togli i manici di corda e appiattisci.
        en: Take off cord handles and flatten it.
    basis:
      principle: clean-paper
  - when:
      it: Carta sporca di cibo
      en: Paper soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      principle: food-soiled-paper
  - when:
      it: Carta oleata o plastificata
      en: Greaseproof or coated paper
    qualifiers: [coated]
    streamId: residual
    steps: [empty]
    basis:
      source: christmas-tips-2012
