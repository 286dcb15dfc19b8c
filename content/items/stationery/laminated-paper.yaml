name:
  it: Carta plastificata
  en: Laminated paper
synonyms:
  it: [foglio plastificato]
  en: [plastic-coated paper]
keywords:
  it: [documento plastificato, menù plastificato, biglietto da visita plastificato, cartina plastificata, poster plastificato]
  en: [laminated sheet, laminating pouch, laminated business card, laminated map, laminated poster]
frequency: 2
cases:
  - streamId: residual
    steps: [not-paper]
    basis:
      source: christmas-tips-2012
