name:
  it: Vaschetta di carta
  en: Paper food tray
synonyms:
  it: [vaschetta di carta per alimenti, vaschetta di cartone]
  en: [cardboard punnet]
keywords:
  it: [cestino di cartone della frutta]
  en: [pulp tray]
frequency: 2
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [clean]
    streamId: paper
    steps: [remove-food]
    basis:
      source: paper-campaign-2024
  - when:
      it: Carta sporca di cibo
      en: Paper soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
