name:
  it: Tovagliolo di carta
  en: Paper napkin
synonyms:
  it: [tovagliolo, tovagliolino]
  en: [napkin, serviette]
keywords:
  it: [salvietta di carta, tovaglioli del bar]
  en: [cocktail napkin]
frequency: 3
cases:
  - streamId: organic
    steps:
      - it: Raccoglilo con gli avanzi di cibo.
        en: Collect it with the food scraps.
    basis:
      source: ama-organic
warnings: [not-paper]
