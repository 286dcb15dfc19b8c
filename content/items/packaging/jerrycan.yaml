name:
  it: Tanica
  en: Jerrycan
synonyms:
  it: [tanica di plastica, fustino di plastica]
  en: [jerry can, plastic drum]
keywords:
  it: [tanichetta, tanica dell'acqua distillata, fusto]
  en: [distilled water jug]
frequency: 1
cases:
  - when:
      it: Imballaggio vuoto e pulito
      en: Empty, clean packaging
    qualifiers: [empty, clean]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
  - when:
      it: Con residui pericolosi
      en: With hazardous product left
    qualifiers: [full, dirty]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: paint-solvents
  - when:
      it: Non entra nel sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [empty]
    basis:
      principle: hard-plastic-object
