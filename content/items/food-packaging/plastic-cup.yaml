name:
  it: Bicchiere di plastica
  en: Plastic cup
synonyms:
  it: [bicchiere usa e getta, bicchiere monouso]
  en: [disposable cup]
keywords:
  it: [bicchierino del caffè, bicchiere di polistirolo, bicchierino del distributore, bicchierino dell'Estathé]
  en: [Solo cup, styrofoam cup, vending cup, foam cup]
frequency: 3
cases:
  - when:
      it: Usa e getta
      en: Disposable
    streamId: plastic-metal
    steps:
      - empty
      - it: Non serve lavarlo.
        en: There is no need to wash it.
    basis:
      source: new-year-tips-2018
  - when:
      it: Rigido, riutilizzabile
      en: Rigid and reusable
    keywords:
      it: [bicchiere di plastica dura, bicchiere riutilizzabile]
      en: [reusable plastic cup, plastic beaker]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
