name:
  it: Vaschetta del gelato
  en: Ice cream tub
synonyms:
  it: [barattolo del gelato]
  en: [ice cream container]
keywords:
  it: [confezione del gelato]
  en: []
frequency: 2
cases:
  - when:
      it: Di plastica o polistirolo
      en: Plastic or polystyrene
    qualifiers: [plastic, polystyrene]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      source: perseidi-blog
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper]
    keywords:
      it: []
      en: [ice cream carton]
    streamId: paper
    steps: [empty-rinse]
    basis:
      source: paper-campaign-2024
warnings: [compostable-is-organic]
