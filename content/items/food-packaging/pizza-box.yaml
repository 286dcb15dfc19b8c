name:
  it: Cartone della pizza
  en: Pizza box
synonyms:
  it: [scatola della pizza, cartone per pizza da asporto]
  en: [pizza carton, takeaway pizza box]
frequency: 3
cases:
  - when:
      it: Pulito
      en: Clean
    qualifiers: [clean]
    streamId: paper
    steps:
      - it: Togli croste e resti, poi piegalo.
        en: Remove crusts and scraps, then fold it.
    basis:
      source: paper-campaign-2024
  - when:
      it: Unto o sporco di cibo
      en: Greasy or soiled by food
    qualifiers: [dirty]
    streamId: organic
    steps:
      - it: Fai a pezzi le parti sporche.
        en: Tear the soiled parts into pieces.
      - it: Se il coperchio è pulito, mettilo con la carta.
        en: If the lid is clean, put it with paper.
    basis:
      source: ama-organic
