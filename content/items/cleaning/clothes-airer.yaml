name:
  it: Stendino
  en: Clothes airer
synonyms:
  it: [stendibiancheria, stendipanni]
  en: [drying rack, clothes horse, airer]
keywords:
  it: [stenditoio]
  en: [rotary airer]
frequency: 1
cases:
  - when:
      it: Non elettrico
      en: Not electric
    qualifiers: [metal, plastic, wood]
    streamId: bulky
    steps: [fold-and-tie]
    basis:
      source: ama-summary-2018
  - when:
      it: Elettrico
      en: Electric
    qualifiers: [electric]
    keywords:
      it: [stendino riscaldato]
      en: [heated airer]
    streamId: electricals
    steps: [fold-and-tie]
    basis:
      principle: electrical
warnings: [not-packaging]
