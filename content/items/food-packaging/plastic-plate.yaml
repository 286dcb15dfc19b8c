name:
  it: Piatto di plastica
  en: Plastic plate
synonyms:
  it: [piatto usa e getta, piatto monouso]
  en: [disposable plate]
keywords:
  it: [stoviglie di plastica, stoviglie monouso, piattino di plastica, scodella usa e getta]
  en: [disposable tableware, foam plate, disposable bowl]
frequency: 3
cases:
  - when:
      it: Usa e getta
      en: Disposable
    streamId: plastic-metal
    steps:
      - remove-food
      - it: Non serve lavarlo.
        en: There is no need to wash it.
    basis:
      source: new-year-tips-2018
  - when:
      it: Rigido, riutilizzabile
      en: Rigid and reusable
    keywords:
      it: [piatto di melamina, piatto di plastica dura, melamina]
      en: [melamine plate, reusable plastic plate, melamine]
    streamId: residual
    steps: [remove-food]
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
