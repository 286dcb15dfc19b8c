name:
  it: Bolle di sapone
  en: Bubble mixture
synonyms:
  it: [tubetto delle bolle di sapone]
  en: [bubble bottle]
keywords:
  it: []
  en: [soap bubbles, bubble wand]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
parts:
  - name:
      it: Tappo con asticella
      en: Cap and wand
    streamId: residual
    basis:
      principle: plastic-object
