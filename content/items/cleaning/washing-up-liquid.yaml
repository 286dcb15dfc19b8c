name:
  it: Detersivo per piatti
  en: Washing-up liquid
synonyms:
  it: [sapone per piatti]
  en: [dish soap, dishwashing liquid]
keywords:
  it: [Svelto, Nelsen]
  en: [Fairy Liquid]
frequency: 3
cases:
  - when:
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: perseidi-blog
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
