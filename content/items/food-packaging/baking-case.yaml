name:
  it: Pirottino
  en: Cupcake case
synonyms:
  it: [pirottino di carta]
  en: [muffin liner, baking cup]
keywords:
  it: [stampo di carta del panettone, centrino di carta]
  en: [cupcake liner, paper doily]
frequency: 2
cases:
  - when:
      it: Di carta da forno
      en: Greaseproof paper
    qualifiers: [paper, coated]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: unrecyclable-paper
  - when:
      it: Di alluminio
      en: Aluminium
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [remove-food]
    basis:
      source: ama-packaging
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
