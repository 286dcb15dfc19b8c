name:
  it: Posate di plastica
  en: Plastic cutlery
synonyms:
  it: [posate usa e getta, posate monouso]
  en: [disposable cutlery, plastic utensils]
keywords:
  it: [forchetta di plastica, coltello di plastica, cucchiaino di plastica, cucchiaio di plastica, palettina del gelato]
  en: [plastic fork, plastic knife, plastic spoon, spork]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      source: ama-christmas-2013
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
warnings: [not-packaging]
