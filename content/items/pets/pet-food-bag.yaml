name:
  it: Sacco dei croccantini
  en: Pet food bag
synonyms:
  it: [bustina di umido per gatti, sacco del mangime]
  en: [pet food pouch, dog food bag]
keywords:
  it: [sacco della lettiera, busta delle crocchette]
  en: [cat food pouch, cat litter bag]
frequency: 2
cases:
  - when:
      it: Di plastica o alluminio
      en: Plastic or foil
    qualifiers: [plastic, metal]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Di sola carta, pulito
      en: Plain paper, clean
    qualifiers: [paper]
    streamId: paper
    steps: [empty]
    basis:
      principle: clean-paper
