name:
  it: Capsula del caffè
  en: Coffee capsule
synonyms:
  it: [capsula del caffè in plastica]
  en: [coffee pod, plastic coffee pod]
keywords:
  it: [capsula, Dolce Gusto, Lavazza A Modo Mio, Caffitaly, capsula del tè, capsula del ginseng, cialda di plastica]
  en: [K-Cup, Keurig pod, Tassimo, Dolce Gusto]
frequency: 3
cases:
  - when:
      it: Con il caffè dentro
      en: With the coffee inside
    qualifiers: [full]
    keywords:
      it: [capsula caffè non compostabile]
      en: []
    streamId: residual
    steps: [drain]
    basis:
      source: conai-capsules-2021
  - when:
      it: Svuotata del caffè
      en: Emptied of coffee
    qualifiers: [empty]
    keywords:
      it: [capsule caffè svuotate]
      en: [emptied coffee capsule]
    streamId: plastic-metal
    steps:
      - it: Aprila e togli tutto il caffè.
        en: Open it and take out all the coffee.
      - it: Vale per le capsule fatte per essere svuotate.
        en: This applies to capsules made to be emptied.
    basis:
      source: conai-capsules-2021
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    keywords:
      it: [capsule caffè compostabili]
      en: [compostable coffee pod]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
warnings: [full-capsule-rule]
