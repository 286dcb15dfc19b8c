name:
  it: Sacchetto ortofrutta
  en: Produce bag
synonyms:
  it: [sacchetto di frutta e verdura, sacchetto ortofrutta compostabile]
  en: [fruit and veg bag]
keywords:
  it: [bustina della frutta]
  en: []
frequency: 3
cases:
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps:
      - check-compostable-mark
      - it: Stacca l'etichetta del prezzo. Se è integro, usalo per l'organico.
        en: Peel off the price label. If it is intact, use it for organic waste.
    basis:
      source: biorepack
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
