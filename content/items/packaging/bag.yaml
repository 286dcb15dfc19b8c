name:
  it: Sacchetto
  en: Bag
synonyms:
  it: [busta, shopper, busta della spesa]
  en: [carrier bag, shopping bag]
keywords:
  it: [sacchetto della spesa, bustina, sacco, sportina]
  en: [grocery bag, sachet, pouch, sack]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper]
    streamId: paper
    steps: [empty-flatten-box]
    basis:
      principle: clean-paper
