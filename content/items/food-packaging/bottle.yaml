name:
  it: Bottiglia
  en: Bottle
synonyms:
  it: [bottiglia per bevande]
  en: [drinks bottle]
keywords:
  it: [contenitore per bevande]
  en: [beverage container]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: ama-packaging
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: glass
    steps: [empty-uncap]
    basis:
      source: glass-campaign-2023
  - when:
      it: Di alluminio
      en: Aluminium
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: aluminium-packaging
  - when:
      it: Di ceramica o cristallo
      en: Ceramic or crystal
    qualifiers: [ceramic, crystal]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
