name:
  it: Coppetta del gelato
  en: Ice cream cup
synonyms:
  it: [coppetta della gelateria]
  en: [gelato cup]
frequency: 2
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper, clean]
    streamId: paper
    steps: [remove-food, soiled-is-organic, read-pack-label]
    basis:
      principle: clean-paper
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    keywords:
      it: [coppetta della granita]
      en: []
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: corepla-2019
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
parts:
  - name:
      it: Palettina di plastica
      en: Plastic spoon
    streamId: residual
    basis:
      source: ama-christmas-2013
