name:
  it: Carta da forno
  en: Baking paper
synonyms:
  it: [carta antiaderente]
  en: [parchment paper, baking parchment]
keywords:
  it: [cartaforno, carta per friggitrice ad aria]
  en: [air fryer liner, oven paper]
frequency: 3
cases:
  - when:
      it: Usata
      en: Used
    qualifiers: [dirty]
    streamId: residual
    steps: [remove-food]
    basis:
      source: comieco-christmas-2018
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
  - when:
      it: Pulita, con indicazione «carta»
      en: Clean and labelled as paper
    streamId: paper
    steps:
      - it: Controlla che la confezione dica «carta».
        en: Check that the pack says it goes with paper.
    basis:
      source: comieco-christmas-2018
