name:
  it: Foglie
  en: Leaves
synonyms:
  it: [foglie secche, fogliame]
  en: [leaf, fallen leaves]
keywords:
  it: [aghi di pino, aghi di abete, sacco di foglie]
  en: [pine needles, foliage, bag of leaves]
frequency: 2
cases:
  - when:
      it: Piccole quantità
      en: Small amounts
    qualifiers: [small]
    streamId: organic
    steps: [remove-stones-plastic]
    basis:
      source: ama-organic
  - when:
      it: A sacchi, dal giardino
      en: Sackfuls from a garden
    qualifiers: [large]
    streamId: garden
    steps: [remove-stones-plastic]
    basis:
      principle: garden-waste
