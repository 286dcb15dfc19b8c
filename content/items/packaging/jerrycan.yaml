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
      it: Vuota, non di carburante
      en: Empty, not used for fuel
    qualifiers: [empty, clean]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
  - when:
      it: Con residui chimici o di carburante
      en: With chemical or fuel residue
    qualifiers: [full, dirty]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: Grande, vuota e pulita
      en: Large, empty and clean
    qualifiers: [large]
    streamId: bulky
    steps: [empty]
    basis:
      principle: hard-plastic-object
warnings:
  - it: "Non sciacquare una tanica di carburante: è un rifiuto pericoloso anche da vuota."
    en: "Do not rinse a fuel can: it is hazardous waste even when empty."
