name:
  it: Imballaggio
  en: Packaging
synonyms:
  it: [confezione, imballo]
  en: [package, packet]
keywords:
  it: [involucro, contenitore, recipiente, materiale da imballaggio]
  en: [container, packing material, wrapping]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic, polystyrene]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper]
    streamId: paper
    steps: [empty-flatten-box]
    basis:
      principle: clean-paper
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [empty]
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
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: bulky
    steps: [remove-other-materials]
    basis:
      principle: wood-metal-object
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
  - when:
      it: Con residui pericolosi
      en: With hazardous product left
    keywords:
      it: [contenitore con residui pericolosi]
      en: [container with hazardous residue]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
