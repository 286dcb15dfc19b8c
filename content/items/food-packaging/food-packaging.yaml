name:
  it: Confezione per alimenti
  en: Food packaging
synonyms:
  it: [imballaggio alimentare]
  en: [food packet]
keywords:
  it: [involucro per alimenti]
  en: [food package]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic, polystyrene]
    streamId: plastic-metal
    steps: [remove-food]
    basis:
      principle: plastic-packaging
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper]
    streamId: paper
    steps: [remove-food, soiled-is-organic]
    basis:
      principle: clean-paper
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [remove-food]
    basis:
      principle: steel-packaging
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: glass
    steps: [empty-uncap]
    basis:
      principle: glass-packaging
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
