name:
  it: Flacone dello shampoo
  en: Shampoo bottle
synonyms:
  it: [shampoo, bottiglia dello shampoo]
  en: [shampoo]
keywords:
  it: [balsamo, balsamo per capelli, maschera per capelli]
  en: [conditioner, conditioner bottle, hair mask]
frequency: 3
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
